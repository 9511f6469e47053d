import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LineSample } from '@/components/plot/line-sample';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Fill } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { formatValue } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';
import type { Feature } from '@/lib/graph/features';
import { curveName } from '@/lib/graph/form';
import { joinWithAnd } from '@/lib/phrases';

import { setFields } from './draft';
import type { Graph } from './use-graph';

const KIND_NAMES = {
  root: 'Root',
  minimum: 'Minimum',
  maximum: 'Maximum',
  intersection: 'Intersection',
} as const;
const SHOWN_AT_FIRST = 8;

function remarkOn({ findings, searching }: Graph): string | undefined {
  if (findings.tooFine.length > 0)
    return `Zoom in to list the points of ${joinWithAnd(findings.tooFine.map(curveName))}.`;
  if (!findings.complete) return 'Only those nearest the middle are listed. Zoom in or pan for the rest.';
  if (findings.features.length > 0) return undefined;
  return searching
    ? 'Searching…'
    : 'No roots, extrema or intersections found here. Zoom out or pan to look further.';
}

export const FeatureList = memo(function FeatureList({ graph }: { readonly graph: Graph }): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  if (graph.curves.length === 0) return null;

  const { features } = graph.findings;
  const shown = showsAll ? features : features.slice(0, SHOWN_AT_FIRST);
  const remark = remarkOn(graph);
  return (
    <Section title="Points in view">
      <Card style={shown.length > 0 && styles.card}>
        {shown.length > 0 && (
          <View role="list" aria-label="Points in view" aria-busy={graph.searching}>
            {shown.map((feature, at) => (
              <View key={at} role="listitem" style={[styles.row, at > 0 && styles.ruled]}>
                <FeatureRow feature={feature} graph={graph} />
              </View>
            ))}
          </View>
        )}
        {features.length > SHOWN_AT_FIRST && (
          <Button
            label={showsAll ? 'Show fewer' : `Show all ${features.length}`}
            look="outline"
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
        {remark !== undefined && (
          <AppText variant="caption" tone="muted">
            {remark}
          </AppText>
        )}
      </Card>
    </Section>
  );
});

function FeatureRow({ feature, graph }: { readonly feature: Feature; readonly graph: Graph }): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  const title = `${KIND_NAMES[feature.kind]} of ${joinWithAnd(feature.series.map(curveName))}`;
  const x = formatValue(feature.x, format);
  const places = [`x = ${x}`, ...(feature.kind === 'root' ? [] : [`y = ${formatValue(feature.y, format)}`])];
  return (
    <>
      <Touchable
        aria-label={`${title}: ${places.join(', ')}`}
        disabled={graph.searching}
        style={styles.choice}
        onPress={() => setFields({ at: `${feature.x}` })}
      >
        <View>
          {feature.series.map((series) => (
            <LineSample key={series} series={series} />
          ))}
        </View>
        <Fill>
          <AppText variant="caption" tone="muted">
            {title}
          </AppText>
          <View style={styles.places}>
            {places.map((place) => (
              <AppText key={place} variant="label" tone={graph.trace?.x === feature.x ? 'accent' : 'text'}>
                {place}
              </AppText>
            ))}
          </View>
        </Fill>
      </Touchable>
      <IconButton icon="copy-outline" look="bare" label={`Copy ${x}`} onPress={() => void copyText(x)} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingVertical: SPACE.sm, gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  places: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
}));
