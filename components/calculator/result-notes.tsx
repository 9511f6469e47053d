import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE, TYPEFACE } from '@/constants/theme';
import { formatValue, isList, type Details, type NumberFormat, type Value } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { errorPlace } from '@/lib/editor/error-place';

import { DisplayText, MarkedLine } from './display-text';
import type { Reading } from './use-reading';

const LONGEST_DETAIL_LIST = 6;

function detailText(value: Value, format: NumberFormat): string {
  // A count such as `iterations` reads badly as 5.000e0.
  if (Number.isSafeInteger(value)) return String(value);
  if (!isList(value) || value.length <= LONGEST_DETAIL_LIST) return formatValue(value, format);
  return formatValue(value.slice(0, LONGEST_DETAIL_LIST), format).replace(/]$/, ', …]');
}

/** What goes under a result: warnings and details, or an error's place and what to try. */
export function ResultNotes({ stage, line = '', outcome }: Reading): ReactNode {
  if (!outcome) return null;
  if (outcome.ok) {
    return (
      <>
        {outcome.warnings.map((warning) => (
          <View key={warning} role="alert">
            <Flagged ink="warning" message={warning} />
          </View>
        ))}
        <DetailList details={outcome.details} />
      </>
    );
  }
  const { span, hint, details = {} } = outcome.error;
  return (
    <>
      {stage === 'entered' && span && (
        <MarkedLine text={errorPlace(line, span)} mark="error" variant="body" style={styles.note} />
      )}
      {hint !== undefined && <DisplayText style={styles.note}>{hint}</DisplayText>}
      <DetailList details={details} />
    </>
  );
}

export function Flagged({
  ink,
  message,
}: {
  readonly ink: 'warning' | 'danger';
  readonly message: string;
}): ReactNode {
  const { display, textScale } = useTheme();
  return (
    <Row style={styles.flagged}>
      <Icon name={ink === 'danger' ? 'alert-circle' : 'warning'} size={16 * textScale} color={display[ink]} />
      <DisplayText variant={ink === 'danger' ? 'heading' : 'label'} ink={ink} style={styles.note}>
        {message}
      </DisplayText>
    </Row>
  );
}

function DetailList({ details }: { readonly details: Details }): ReactNode {
  const format = useNumberFormat();
  return (
    <View style={styles.details}>
      {Object.entries(details).map(([name, value]) => (
        <DisplayText key={name} style={styles.note}>
          {name}{' '}
          <DisplayText ink="text" style={styles.detailValue}>
            {detailText(value, format)}
          </DisplayText>
        </DisplayText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, textAlign: 'right' },
  flagged: { justifyContent: 'flex-end', gap: 6 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.md },
  detailValue: { fontFamily: TYPEFACE.semibold },
});
