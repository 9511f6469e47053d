import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/ui/screen-frame';
import { Segmented } from '@/components/ui/segmented';
import { SAMPLES } from '@/constants/samples';
import { SPACE } from '@/constants/theme';
import { createDraft } from '@/stores/drafts';

import { TipList } from './tip-list';
import { TopicList } from './topic-list';
import { WordList } from './word-list';

const PARTS = { Words: <WordList />, Samples: <TopicList items={SAMPLES} />, Tips: <TipList /> };
const CHOICES = (['Words', 'Samples', 'Tips'] as const).map((value) => ({ value, label: value }));

/** Insert leaves the screen, and whoever comes back is likely to want the next example. */
const usePlace = createDraft<{ part: keyof typeof PARTS }>({ part: 'Words' });

export function HelpScreen(): ReactNode {
  const { part } = usePlace();
  return (
    <ScreenFrame title="Help" accent="sky">
      <View style={styles.tabs}>
        <Segmented
          label="Help"
          choices={CHOICES}
          value={part}
          onChange={(next) => usePlace.setState({ part: next })}
        />
      </View>
      {PARTS[part]}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ tabs: { padding: SPACE.lg, paddingBottom: SPACE.sm } });
