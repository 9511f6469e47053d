import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { OPERATIONS, type Operation } from '@/lib/quiz/questions';

const NAMES: Record<Operation, string> = {
  '+': 'Addition',
  '−': 'Subtraction',
  '×': 'Multiplication',
  '÷': 'Division',
};

interface OperationPickerProps {
  readonly value: readonly Operation[];
  readonly onChange: (operations: readonly Operation[]) => void;
}

export function OperationPicker({ value, onChange }: OperationPickerProps): ReactNode {
  const { card, chosen } = useCardStyles();
  const toggle = (tapped: Operation): void =>
    onChange(OPERATIONS.filter((operation) => value.includes(operation) !== (operation === tapped)));
  return (
    <Row role="group" aria-label="Operations">
      {OPERATIONS.map((operation) => {
        const checked = value.includes(operation);
        const tone = checked ? 'accent' : 'muted';
        return (
          <Touchable
            key={operation}
            role="checkbox"
            aria-label={NAMES[operation]}
            aria-checked={checked}
            style={[card, styles.tile, checked && chosen]}
            onPress={() => toggle(operation)}
          >
            <AppText variant="answer" tone={tone}>
              {operation}
            </AppText>
            <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} size={16} tone={tone} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 0, padding: 0, paddingBottom: SPACE.sm },
});
