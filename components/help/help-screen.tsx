import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/ui/screen-frame';
import { Segmented } from '@/components/ui/segmented';
import { SPACE } from '@/constants/theme';

import { SampleList } from './sample-list';
import { TipList } from './tip-list';
import { WordList } from './word-list';

const PARTS = { Words: WordList, Samples: SampleList, Tips: TipList };
const CHOICES = (['Words', 'Samples', 'Tips'] as const).map((value) => ({ value, label: value }));

export function HelpScreen(): ReactNode {
  const [part, setPart] = useState<keyof typeof PARTS>('Words');
  const Part = PARTS[part];
  return (
    <ScreenFrame title="Help" accent="sky">
      <View style={styles.tabs}>
        <Segmented label="Help" choices={CHOICES} value={part} onChange={setPart} />
      </View>
      <Part />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
