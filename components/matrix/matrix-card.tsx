import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { BoxActions } from '@/components/data-box/box-actions';
import { SaveDataDialog } from '@/components/data-box/save-data-dialog';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { Grid } from '@/components/ui/grid';
import { useScroller } from '@/components/ui/scroll-pane';
import { Stepper } from '@/components/ui/stepper';
import { SPACE } from '@/constants/theme';
import { useToolRun } from '@/hooks/use-tool-run';
import { MAX_GRID_SIDE } from '@/lib/paste/shapes';
import { countOf } from '@/lib/phrases';
import { gridOf, isBlank } from '@/lib/tools/cell-grid';
import { faultIn, readGrid, storable, type Side } from '@/lib/tools/matrix';

import { GridEditor } from './grid-editor';
import { changeGrid, pasteBlock, replaceGrid, useMatrixDraft } from './matrix-draft';

const DIMENSIONS = [
  { key: 'rows', short: 'row', plural: 'rows' },
  { key: 'cols', short: 'col', plural: 'columns' },
] as const;

interface MatrixCardProps {
  readonly side: Side;
  readonly errors: Readonly<Record<string, string | undefined>>;
}

export function MatrixCard({ side, errors }: MatrixCardProps): ReactNode {
  const grid = useMatrixDraft((form) => form[side]);
  // Cells are expressions, so saving them starts by evaluating them.
  const saving = useToolRun(useMatrixDraft, async (form, read) => ({
    line: await readGrid(side, form[side], read),
  }));
  const toSave = saving.result && storable(saving.result.outcome);
  const fault = faultIn(side, grid, { ...errors, ...saving.errors });
  const error = saving.result && !toSave ? 'Only a matrix of real numbers can be saved' : fault.message;

  const scroller = useScroller();
  const message = useRef<View>(null);
  useEffect(() => {
    if (error) scroller?.reveal(message.current);
  }, [error, scroller]);

  const label = `Matrix ${side}`;

  return (
    <Card>
      <AppText variant="heading" tone="accent" headingLevel={2}>
        {label}
      </AppText>
      <Grid minColumnWidth={130} gap={SPACE.sm}>
        {DIMENSIONS.map(({ key, short, plural }) => (
          <Stepper
            key={key}
            compact
            labels={[`Fewer ${plural} in ${side}`, `More ${plural} in ${side}`]}
            value={grid[key]}
            min={1}
            max={MAX_GRID_SIDE}
            describe={(count) => countOf(count, short)}
            onChange={(count) => changeGrid(side, { [key]: count })}
          />
        ))}
      </Grid>
      <View>
        <GridEditor side={side} grid={grid} faultyPlace={fault.place} />
        <View ref={message} collapsable={false}>
          <FieldMessage error={error} hint="Formulas work: 1/3, 2+i. Empty cells are 0." />
        </View>
      </View>
      <BoxActions
        label={label}
        box="matrix"
        canSave={!isBlank(grid)}
        canClear={!isBlank(grid)}
        onPaste={(text) => pasteBlock(side, text)}
        onOpen={(matrix) => replaceGrid(side, gridOf(matrix), `Opened as ${label}`)}
        onSave={saving.run}
        onClear={() => changeGrid(side, { texts: {} })}
      />
      {toSave && <SaveDataDialog data={toSave} onClose={saving.cancel} />}
    </Card>
  );
}
