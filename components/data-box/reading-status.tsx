import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type Tone } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Reading } from '@/lib/paste/read-data';

interface ReadingStatusProps {
  /** The label of the box. */
  readonly label: string;
  /** Absent while the text is being read. */
  readonly reading?: Reading;
}

function linesOf(reading?: Reading): { icon: IconName; tone: Tone; text: string }[] {
  if (!reading) return [{ icon: 'hourglass-outline', tone: 'muted', text: 'Reading…' }];
  // Not red: half-typed data is unreadable most of the time.
  if (!reading.ok) return [{ icon: 'alert-circle-outline', tone: 'warning', text: reading.error }];
  return [
    { icon: 'checkmark-circle-outline', tone: 'success', text: reading.summary },
    ...reading.warnings.map(
      (text) => ({ icon: 'information-circle-outline', tone: 'warning', text }) as const,
    ),
  ];
}

/** Says how the text in a data box was read, or which row stopped it. */
export function ReadingStatus({ label, reading }: ReadingStatusProps): ReactNode {
  const lines = linesOf(reading);
  useAnnouncement(reading && lines.map(({ text }) => text).join('. '));
  return (
    <View role="status" aria-label={`How ${label} was read`} style={styles.lines}>
      {lines.map(({ icon, tone, text }) => (
        <Row key={text} style={styles.lines}>
          <Icon name={icon} size={16} tone={tone} />
          <Fill>
            <AppText variant="caption" tone={tone}>
              {text}
            </AppText>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs } });
