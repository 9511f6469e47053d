import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ResultActions } from '@/components/tool/result-actions';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { picked, swapped, type ConversionState, type Side, type UnitsForm } from '@/lib/tools/units';

import { AmountField } from './amount-field';
import { ConvertedAmount } from './converted-amount';
import { UnitPicker } from './unit-picker';

interface ConversionCardProps extends ConversionState {
  readonly form: UnitsForm;
  readonly onChange: (fields: Partial<UnitsForm>) => void;
}

export function ConversionCard({ form, conversion, error, onChange }: ConversionCardProps): ReactNode {
  const styles = useStyles();
  const outcome = conversion?.outcome;
  const picker = (label: string, side: Side): ReactNode => (
    <UnitPicker
      label={label}
      units={form.category.units}
      value={form[side]}
      onChange={(unit) => onChange(picked(form, side, unit))}
    />
  );
  return (
    <Card style={styles.card}>
      {picker('From', 'from')}
      <AmountField
        value={form.value}
        unit={form.from}
        error={error}
        onChangeText={(value) => onChange({ value })}
      />
      <Row>
        <View style={styles.rule} />
        <Touchable aria-label="Swap units" style={styles.swap} onPress={() => onChange(swapped(form))}>
          <Icon name="swap-vertical" tone="onAccent" />
        </Touchable>
        <View style={styles.rule} />
      </Row>
      {picker('To', 'to')}
      <ConvertedAmount outcome={outcome} unit={form.to} />
      {outcome?.warnings.map((warning) => (
        <View key={warning} role="alert">
          <Notice tone="warning" message={warning} />
        </View>
      ))}
      {conversion && (
        <View style={styles.actions}>
          <ResultActions kind="units" request={conversion} outcome={conversion.outcome} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  card: { gap: SPACE.xs, paddingVertical: SPACE.md, borderRadius: CORNER.xl },
  actions: { marginTop: SPACE.sm, marginBottom: SPACE.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  swap: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: accent.solid,
  },
}));
