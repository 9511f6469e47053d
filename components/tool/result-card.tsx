import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Notice } from '@/components/ui/notice';
import { SPACE } from '@/constants/theme';
import { formatValue } from '@/engine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';

import { DetailRows, type Figure } from './detail-rows';
import { ResultActions, type ResultActionsProps } from './result-actions';

interface ResultCardProps extends ResultActionsProps {
  /** What the answer is: "Root". */
  readonly label: string;
  /** In place of the outcome's value. */
  readonly answer?: ReactNode;
  /** What a screen reader announces after the label, where the value alone says too little. */
  readonly spoken?: string;
  readonly rows?: readonly Figure[];
  /** Plots, tiles and the tool's own button, under the rows. */
  readonly children?: ReactNode;
}

export function ResultCard({
  label,
  answer,
  spoken,
  rows = [],
  children,
  ...result
}: ResultCardProps): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  const { value = NaN, warnings } = result.outcome;
  const shown = answer ?? formatValue(value, format);
  useAnnouncement(`${label}: ${spoken ?? (typeof shown === 'string' ? shown : result.outcome.text)}`);
  return (
    <Card style={styles.card}>
      <View role="status" aria-label="Result" style={styles.answer}>
        <AppText variant="label" tone="muted" headingLevel={2}>
          {label}
        </AppText>
        {typeof shown === 'string' ? (
          <FittedText tone="accent" selectable>
            {shown}
          </FittedText>
        ) : (
          shown
        )}
      </View>
      {result.request.warning !== undefined && <Notice tone="warning" message={result.request.warning} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {rows.length > 0 && <DetailRows rows={rows} />}
      {children}
      <ResultActions {...result} />
    </Card>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  card: { borderColor: accent.line },
  answer: { gap: SPACE.xs },
}));
