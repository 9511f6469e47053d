import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE, TYPEFACE } from '@/constants/theme';
import { formatValue, isList, type Details, type NumberFormat, type Value } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { useTheme } from '@/hooks/use-theme';
import { errorPlace } from '@/lib/editor/error-place';
import { countOf } from '@/lib/phrases';

import { DisplayText, MarkedLine } from './display-text';
import type { Reading } from './use-reading';

const LONGEST_SHORT_LIST = 6;

function detailText(value: Value, format: NumberFormat): string {
  // A count such as `iterations` reads badly as 5.000e0.
  if (Number.isSafeInteger(value)) return String(value);
  if (!isList(value) || value.length <= LONGEST_SHORT_LIST) return formatValue(value, format);
  return formatValue(value.slice(0, LONGEST_SHORT_LIST), format).replace(/]$/, ', …]');
}

/** What goes with a result: warnings and details, or an error's place and what to try. */
export function ResultNotes({ stage, line = '', outcome }: Reading): ReactNode {
  const { textScale } = useTheme();
  if (!outcome) return null;
  if (outcome.ok) {
    return (
      <>
        {outcome.warnings.map((warning) => (
          <View key={warning} role="alert">
            <Flagged ink="warning" message={warning} />
          </View>
        ))}
        {outcome.value !== undefined &&
          isList(outcome.value) &&
          outcome.value.length > LONGEST_SHORT_LIST && (
            <DisplayText style={styles.note}>{countOf(outcome.value.length, 'value')}</DisplayText>
          )}
        <DetailList details={outcome.details} />
      </>
    );
  }
  const { kind, span, hint, details = {} } = outcome.error;
  const isEntered = stage === 'entered';
  // A name that is still being typed has its completions, which a near match would contradict.
  const showsHint = hint !== undefined && (isEntered || kind !== 'name');
  return (
    <>
      {isEntered && span && span.end - span.start < line.trim().length && (
        <MarkedLine
          text={errorPlace(line, span, textScale)}
          mark="error"
          variant="body"
          style={styles.note}
        />
      )}
      {showsHint && <DisplayText style={styles.note}>{hint}</DisplayText>}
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
