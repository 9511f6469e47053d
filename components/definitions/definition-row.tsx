import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Fill, Row } from '@/components/ui/row';
import { CORNER, SPACE } from '@/constants/theme';
import { sendToCalculator } from '@/hooks/send-to-calculator';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';
import type { DefinitionRecord } from '@/lib/definition-form';
import { summarise } from '@/lib/definition-summary';
import { formatMoment } from '@/lib/phrases';

import { deleteDefinition, editDefinition, useEditing } from './editing';

export const DefinitionRow = memo(function DefinitionRow({
  record,
}: {
  readonly record: DefinitionRecord;
}): ReactNode {
  const styles = useStyles();
  const isOpen = useEditing(({ form }) => form?.original?.id === record.id);
  const { title, text, marks } = summarise(record, useNumberFormat());
  const { name } = record;
  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="calculator-outline"
        label={`Use ${name} in the calculator`}
        look="bare"
        onPress={() => sendToCalculator('body' in record ? `${name}(` : name)}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${name}`}
        look="bare"
        onPress={() => deleteDefinition(record)}
      />
    </View>
  );
  return (
    <ListRow
      accessibilityHint="Opens it for editing"
      chosen={isOpen}
      onPress={() => editDefinition(record)}
      actions={actions}
    >
      <Fill>
        <Row wrap style={styles.heading}>
          <AppText variant="heading" tone="accent" style={styles.title}>
            {title}
          </AppText>
          {marks.map((mark) => (
            <AppText key={mark} variant="caption" tone="accent" style={styles.mark}>
              {mark}
            </AppText>
          ))}
        </Row>
        <AppText numberOfLines={3}>{text}</AppText>
        <AppText variant="caption" tone="muted">
          Updated {formatMoment(record.updatedAt)}
        </AppText>
      </Fill>
    </ListRow>
  );
});

const useStyles = themedStyles(({ accent }) => ({
  actions: { justifyContent: 'center' },
  heading: { rowGap: 0 },
  title: { maxWidth: '100%' },
  mark: {
    paddingHorizontal: SPACE.sm,
    overflow: 'hidden',
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
}));
