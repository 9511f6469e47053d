import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyles } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import type { Unit } from '@/engine';
import type { UnitChoice } from '@/lib/tools/units';

interface AllUnitsProps {
  readonly choice: UnitChoice;
  readonly texts?: ReadonlyMap<Unit, string>;
  readonly onPick: (unit: Unit) => void;
}

/** A symbol such as "US gal" only repeats the name. */
function captionOf({ symbol, name }: Unit): string {
  return symbol.includes(' ') ? name : `${symbol} · ${name}`;
}

/** The value in every unit of its category. A tap makes that unit the one converted to. */
export function AllUnits({ choice: { category, to }, texts, onPick }: AllUnitsProps): ReactNode {
  const { card, chosen } = useCardStyles();
  return (
    <Section title={`${category.name} in all units`}>
      <Grid role="radiogroup" aria-label="Convert to" minColumnWidth={140} gap={SPACE.sm}>
        {category.units.map((unit) => (
          <Touchable
            key={unit.id}
            role="radio"
            aria-label={`${unit.name}: ${texts?.get(unit) ?? 'no value'}`}
            aria-checked={unit === to}
            style={[card, styles.tile, unit === to && chosen]}
            onPress={() => onPick(unit)}
          >
            <FittedText grouped variant="heading" tone={unit === to ? 'accent' : 'text'} centered>
              {texts?.get(unit) ?? '–'}
            </FittedText>
            <AppText variant="caption" tone="muted" centered>
              {captionOf(unit)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: SPACE.sm, paddingVertical: 10 },
});
