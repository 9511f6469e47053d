import { useCallback, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Pager } from '@/components/tool/pager';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { CORNER, SPACE } from '@/constants/theme';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { Curve } from '@/lib/graph/curves';
import { checked, type Calculator, type GraphForm } from '@/lib/graph/form';
import { buildTable, formatHeight, type ValueTable } from '@/lib/graph/table';

import { setFields } from './draft';
import { GraphField } from './graph-field';
import { useCalculated } from './use-calculated';

/** Of a figure in the caption size, at 100% text. */
const FIGURE_WIDTH = 8.3;

interface TableCardProps extends Pick<GraphForm, 'start' | 'step'> {
  readonly curves: readonly Curve[];
}

export function TableCard({ start, step, curves }: TableCardProps): ReactNode {
  const { latest } = useCalculated(
    useCallback(
      (calculator: Calculator) => checked(buildTable({ start, step }, curves, calculator)),
      [start, step, curves],
    ),
  );
  const table = latest?.value;
  return (
    <Card>
      <Grid minColumnWidth={80}>
        <GraphField field="start" label="Start" errors={latest?.errors} />
        <GraphField field="step" label="Step" errors={latest?.errors} />
      </Grid>
      {curves.length === 0 && <AppText tone="muted">Enter a function of x to list its values.</AppText>}
      {curves.length > 0 && table && (
        <>
          <Values columns={table.columns} />
          <Pager
            of="rows"
            place={`From x = ${start}`}
            onPrevious={() => setFields({ start: `${table.previous}` })}
            onNext={() => setFields({ start: `${table.next}` })}
          />
        </>
      )}
    </Card>
  );
}

function Values({ columns }: Pick<ValueTable, 'columns'>): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const format = useNumberFormat();
  const texts = columns.map(({ name, values }) => [name, ...values.map((y) => formatHeight(y, format))]);
  const widths = texts.map(
    (column) => Math.max(...column.map(({ length }) => length)) * FIGURE_WIDTH * textScale,
  );
  return (
    <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grows}>
      <View role="table" aria-label="Values" style={styles.grows}>
        {texts[0].map((_, row) => (
          <View key={row} accessible role="row" style={[styles.row, row === 0 ? styles.head : styles.body]}>
            {texts.map((column, at) => (
              <AppText
                key={column[0]}
                role={row === 0 ? 'columnheader' : 'cell'}
                variant={row === 0 ? 'label' : 'caption'}
                tone={row === 0 ? 'accent' : at === 0 ? 'muted' : 'text'}
                style={[styles.cell, { width: widths[at] + SPACE.xs }]}
              >
                {column[row]}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  grows: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: 6 },
  head: { borderRadius: CORNER.sm, backgroundColor: accent.tint },
  body: { borderBottomWidth: 1, borderColor: colors.line },
  cell: { flexGrow: 1, textAlign: 'right' },
}));
