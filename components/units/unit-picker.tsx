import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { OptionCard } from '@/components/ui/option-card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import type { Unit } from '@/engine';
import { themedStyles } from '@/hooks/use-theme';

interface UnitPickerProps {
  readonly label: string;
  readonly units: readonly Unit[];
  readonly value: Unit;
  readonly onChange: (unit: Unit) => void;
}

/** A pill that names a unit and opens a sheet of the others. */
export function UnitPicker({ label, units, value, onChange }: UnitPickerProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const pick = (unit: Unit): void => {
    setOpen(false);
    onChange(unit);
  };
  return (
    <>
      <Touchable
        aria-label={`${label} ${value.name}`}
        aria-expanded={open}
        style={styles.target}
        onPress={show}
      >
        <Row style={styles.pill}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="label" tone="accent" style={styles.name}>
            {value.name}
          </AppText>
          <Icon name="chevron-down" size={16} tone="accent" />
        </Row>
      </Touchable>
      {open && (
        <Sheet tall title={`Convert ${label.toLowerCase()}`} onClose={() => setOpen(false)}>
          <BottomSheetScrollView>
            <View role="radiogroup" aria-label="Units" style={styles.options}>
              {units.map((unit) => (
                <OptionCard
                  key={unit.id}
                  title={unit.name}
                  aria-label={`${unit.name}, ${unit.symbol}`}
                  checked={unit === value}
                  trailing={<AppText tone="muted">{unit.symbol}</AppText>}
                  onPress={() => pick(unit)}
                />
              ))}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.xl,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
  name: { flexShrink: 1 },
  options: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
