import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LineSample } from '@/components/plot/line-sample';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ExpressionField } from '@/components/ui/expression-field';
import { IconButton } from '@/components/ui/icon-button';
import { Fill } from '@/components/ui/row';
import { SPACE, TYPE_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { curveName, MOST_FUNCTIONS, withFunction } from '@/lib/graph/form';
import { useFunctions } from '@/stores/functions';

import { setFields, setFunctions, typeFields, useGraphDraft } from './draft';
import type { Graph } from './use-graph';

const MOST_OFFERED = 8;

export const FunctionFields = memo(function FunctionFields({ graph }: { readonly graph: Graph }): ReactNode {
  const functions = useGraphDraft((form) => form.functions);
  const [added, setAdded] = useState<readonly string[]>();
  const offered = useFunctions(({ records }) => records)
    .filter(({ params }) => params.length === 1)
    .map(({ name }) => `${name}(x)`)
    .filter((call) => !functions.includes(call))
    .slice(0, MOST_OFFERED);

  const add = (): void => {
    const longer = [...functions, ''];
    setAdded(longer);
    setFields({ functions: longer });
  };

  return (
    <Card>
      {functions.map((_, series) => (
        <FunctionField key={series} series={series} graph={graph} autoFocus={added === functions} />
      ))}
      {(functions.length < MOST_FUNCTIONS || functions.includes('')) && (
        <ChipRow>
          {functions.length < MOST_FUNCTIONS && <Chip label="Add function" icon="add" onPress={add} />}
          {offered.map((call) => (
            <Chip
              key={call}
              label={call}
              aria-label={`Plot ${call}`}
              onPress={() => setFields({ functions: withFunction(functions, call) })}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
});

interface FunctionFieldProps {
  readonly series: number;
  readonly graph: Graph;
  readonly autoFocus: boolean;
}

function FunctionField({ series, graph, autoFocus }: FunctionFieldProps): ReactNode {
  const styles = useStyles();
  const functions = useGraphDraft((form) => form.functions);
  const name = curveName(series);
  const others = functions.filter((_, at) => at !== series);
  return (
    <View style={styles.row}>
      <View style={styles.beside}>
        <LineSample series={series} />
      </View>
      <Fill>
        <ExpressionField
          label={`Function ${name}`}
          placeholder={series === 0 ? 'e.g. x^2 - 2' : undefined}
          autoFocus={autoFocus}
          value={functions[series] ?? ''}
          error={graph.errors[name]}
          hint={graph.curves.find((curve) => curve.series === series)?.warnings.join('. ')}
          onChangeText={(text) =>
            typeFields({ functions: functions.map((old, at) => (at === series ? text : old)) })
          }
        />
      </Fill>
      <IconButton
        icon="close"
        look="bare"
        label={`Remove ${name}`}
        disabled={functions.join() === ''}
        style={[styles.beside, styles.remove]}
        onPress={() => setFunctions(others.length > 0 ? others : [''])}
      />
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  // Level with the input, under its label.
  beside: {
    height: 46,
    justifyContent: 'center',
    marginTop: TYPE_SCALE.label.size * TYPE_SCALE.label.leading * textScale + SPACE.xs,
  },
  remove: { marginHorizontal: -SPACE.md },
}));
