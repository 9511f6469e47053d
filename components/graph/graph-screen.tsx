import { useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useEffect, type ReactNode } from 'react';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { Examples, type Example } from '@/components/tool/examples';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Panes } from '@/components/ui/panes';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { useLayout } from '@/hooks/use-layout';
import { AUTOMATIC_VIEW, withFunction, type GraphForm } from '@/lib/graph/form';

import { setFields, setFunctions, useGraphDraft, useSettledForm } from './draft';
import { FeatureList } from './feature-list';
import { FunctionFields } from './function-fields';
import { GraphCard } from './graph-card';
import { GraphField } from './graph-field';
import { TableCard } from './table-card';
import { useGraph, type Graph } from './use-graph';

const TABS = [
  { value: 'graph', label: 'Graph' },
  { value: 'table', label: 'Table' },
] as const;

const EXAMPLES: readonly Example<GraphForm>[] = [
  { label: 'Cubic and line', fields: { functions: ['x^3 - 3x', 'x + 1'], xMin: '-3', xMax: '3' } },
  { label: 'Sine and cosine', fields: { functions: ['sin(x)', 'cos(x)'] } },
  { label: 'Poles', fields: { functions: ['x/(x^2 - 4)'] } },
  { label: 'Growth', fields: { functions: ['2^x', 'x^2', 'sqrt(x)', 'ln(x)'], xMin: '-1', xMax: '5' } },
];

export function GraphScreen(): ReactNode {
  const { twoPanes } = useLayout();
  const { plot } = useLocalSearchParams();
  const form = useSettledForm();
  const graph = useGraph(form);
  // A redraw takes several renders. The picture follows each, and the fields and figures catch up after.
  const trailing = useDeferredValue(graph);

  useEffect(() => {
    if (typeof plot !== 'string' || plot === '') return;
    setFields({ ...AUTOMATIC_VIEW, tab: 'graph' });
    setFunctions(withFunction(useGraphDraft.getState().functions, plot));
  }, [plot]);

  const plots = form.tab === 'graph';
  const tabs = (
    <Segmented label="Show as" choices={TABS} value={form.tab} onChange={(tab) => setFields({ tab })} />
  );
  const picture = plots && <GraphCard graph={graph} />;
  const figures = plots ? (
    <FeatureList graph={trailing} />
  ) : (
    <TableCard start={form.start} step={form.step} curves={graph.curves} />
  );

  // On a phone the picture comes first, with the functions straight under it.
  return (
    <ToolScreen tool="graph" action={<AngleSwitch />}>
      <Panes
        first={
          <>
            {tabs}
            {!twoPanes && picture}
            <GraphExamples />
            <FunctionFields graph={trailing} />
            {!twoPanes && figures}
            {plots && <RangeFields errors={trailing.errors} />}
          </>
        }
        second={
          twoPanes && (
            <>
              {picture}
              {figures}
            </>
          )
        }
      />
    </ToolScreen>
  );
}

function GraphExamples(): ReactNode {
  return (
    <Examples<GraphForm>
      examples={EXAMPLES}
      form={useGraphDraft()}
      guarded={['functions']}
      onPick={(fields) => setFields({ ...AUTOMATIC_VIEW, ...fields })}
    />
  );
}

const RangeFields = memo(function RangeFields({ errors }: Pick<Graph, 'errors'>): ReactNode {
  return (
    <Section title="View">
      <Card>
        <Grid minColumnWidth={80} maxColumns={2}>
          <GraphField field="xMin" label="x from" placeholder="auto" errors={errors} />
          <GraphField field="xMax" label="x to" placeholder="auto" errors={errors} />
          <GraphField field="yMin" label="y from" placeholder="auto" errors={errors} />
          <GraphField field="yMax" label="y to" placeholder="auto" errors={errors} />
        </Grid>
        <GraphField field="at" label="Read at x" errors={errors} />
      </Card>
    </Section>
  );
});
