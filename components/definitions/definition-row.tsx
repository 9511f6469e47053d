import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowValue } from '@/components/ui/list-row';
import { Fill, Row } from '@/components/ui/row';
import { CORNER, SPACE } from '@/constants/theme';
import { TOOL_REGISTRY } from '@/constants/tools';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';
import type { DefinitionRecord } from '@/lib/definitions/form';
import { summarise } from '@/lib/definitions/summary';

import { deleteDefinition, editDefinition, useEditing } from './editing';

export const DefinitionRow = memo(function DefinitionRow({
  record,
}: {
  readonly record: DefinitionRecord;
}): ReactNode {
  const styles = useStyles();
  const isOpen = useEditing(({ form }) => form?.original?.id === record.id);
  const { title, text, marks } = summarise(record, useNumberFormat());
  const { name, updatedAt } = record;
  const actions = (
    <View style={styles.actions}>
      {'params' in record && record.params.length === 1 && (
        <IconButton
          icon={TOOL_REGISTRY.graph.icon}
          label={`Graph ${name}`}
          look="bare"
          onPress={() => router.push({ pathname: '/tools/graph', params: { plot: `${name}(x)` } })}
        />
      )}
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
        <RowValue variant="body">{text}</RowValue>
        <AppText variant="caption" tone="muted">
          Updated {format(updatedAt, isToday(updatedAt) ? "'today,' HH:mm" : 'd MMM yyyy')}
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
