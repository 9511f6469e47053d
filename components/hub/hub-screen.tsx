import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/grid';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { MACROS, TOOL_IDS, TOOL_REGISTRY } from '@/constants/tools';
import { showToast } from '@/stores/toast';

import { ToolTile } from './tool-tile';

export function HubScreen(): ReactNode {
  return (
    <ScreenFrame title="Tools">
      <ScrollPane>
        <Grid minColumnWidth={130} maxColumns={4}>
          {TOOL_IDS.map((id) => (
            <ToolTile key={id} tool={TOOL_REGISTRY[id]} onPress={() => router.navigate(`/tools/${id}`)} />
          ))}
          <ToolTile tool={MACROS} greyed onPress={() => showToast({ message: MACROS.summary })} />
        </Grid>
      </ScrollPane>
    </ScreenFrame>
  );
}
