import type { ReactNode } from 'react';

import { Panes } from '@/components/ui/panes';
import { ScreenFrame } from '@/components/ui/screen-frame';

import { TextSizeSection, ThemeSection } from './appearance';
import { DataSection } from './data-section';
import { KeysSection, TouchSection } from './keys-section';
import { NumbersSection } from './numbers-section';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenFrame title="Settings">
      <Panes
        first={
          <>
            {/* First, so that nothing above it grows and moves its buttons from under the thumb. */}
            <TextSizeSection />
            <ThemeSection />
            <KeysSection />
            <TouchSection />
          </>
        }
        second={
          <>
            <NumbersSection />
            <DataSection />
          </>
        }
      />
    </ScreenFrame>
  );
}
