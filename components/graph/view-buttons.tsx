import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { AUTOMATIC_VIEW } from '@/lib/graph/form';
import { pan, zoom } from '@/lib/graph/view';

import { setFields, useGraphDraft } from './draft';
import type { Graph } from './use-graph';

export function ViewButtons({ graph: { view, trace } }: { readonly graph: Graph }): ReactNode {
  const hasSetHeights = useGraphDraft(({ yMin, yMax }) => yMin + yMax !== '');
  const scale = (factor: number): void =>
    setFields({
      ...zoom(view, 'x', factor, trace?.x),
      ...(hasSetHeights && zoom(view, 'y', factor, trace?.heights.values().next().value)),
    });
  return (
    <View role="group" aria-label="Zoom and pan" style={styles.buttons}>
      <IconButton icon="add" look="tinted" label="Zoom in" onPress={() => scale(1 / 2)} />
      <IconButton icon="remove" look="tinted" label="Zoom out" onPress={() => scale(2)} />
      <IconButton icon="arrow-back" label="Pan left" onPress={() => setFields(pan(view, 'x', -1))} />
      <IconButton icon="arrow-forward" label="Pan right" onPress={() => setFields(pan(view, 'x', 1))} />
      <IconButton icon="arrow-up" label="Pan up" onPress={() => setFields(pan(view, 'y', 1))} />
      <IconButton icon="arrow-down" label="Pan down" onPress={() => setFields(pan(view, 'y', -1))} />
      <IconButton
        icon="scan-outline"
        look="tinted"
        label="Reset view"
        onPress={() => setFields(AUTOMATIC_VIEW)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
