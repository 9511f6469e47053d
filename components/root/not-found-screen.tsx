import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BlankSlate } from '@/components/ui/blank-slate';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { ScrollPane } from '@/components/ui/scroll-pane';

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenFrame title="Not found">
      <ScrollPane>
        <BlankSlate
          icon="compass-outline"
          title="There's no such screen"
          message="The link that you followed doesn't lead anywhere in Mantissa."
          action={{ label: 'Open the calculator', onPress: () => router.dismissTo('/') }}
        />
      </ScrollPane>
    </ScreenFrame>
  );
}
