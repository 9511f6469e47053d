import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { SPACE } from '@/constants/theme';
import { useEnteredLines } from '@/stores/entered-lines';
import { useHistory } from '@/stores/history';

import { FirstExamples } from './first-examples';
import { EntryRow, FailedRow } from './tape-rows';

const ENTRIES_SHOWN = 5;

/** The last entries, with the newest nearest the display. It takes whatever height is left. */
export const Tape = memo(function Tape(): ReactNode {
  const history = useHistory(({ records }) => records);
  const failed = useEnteredLines((lines) => lines.failed);
  const isBlank = history.length + failed.length === 0;
  const scroller = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  // A new entry that pushes out one of the same height changes no size.
  useEffect(showNewest, [history]);

  return (
    <ScrollView
      // Starting afresh measures the height again.
      key={String(isBlank)}
      ref={scroller}
      keyboardShouldPersistTaps="always"
      onLayout={({ nativeEvent: { layout } }) => {
        if (isBlank) setHeight(layout.height);
        else showNewest();
      }}
      onContentSizeChange={showNewest}
      style={styles.tape}
      contentContainerStyle={styles.content}
    >
      {isBlank ? (
        <FirstExamples height={height} />
      ) : (
        <View role="group" aria-label="Recent entries" {...KEEP_FOCUS}>
          {history
            .slice(0, ENTRIES_SHOWN)
            .reverse()
            .map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          {failed.map((line) => (
            <FailedRow key={line.id} failed={line} />
          ))}
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tape: { flex: 1, flexBasis: 0 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACE.sm },
});
