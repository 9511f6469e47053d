import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { CORNER, SPACE } from '@/constants/theme';
import { formatValue, type List, type Matrix } from '@/engine';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';

interface EigenvectorsProps {
  readonly values: List;
  readonly vectors: Matrix;
}

/** A tile for each eigenvalue, with its vector as a column. */
export function Eigenvectors({ values, vectors }: EigenvectorsProps): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  return (
    <Section title="Unit eigenvectors">
      <Row role="list" aria-label="Unit eigenvectors" wrap style={styles.tiles}>
        {values.map((value, col) => {
          const heading = `For ${formatValue(value, format)}`;
          const vector = vectors.cells.filter((_, at) => at % vectors.cols === col);
          return (
            <View
              key={col}
              accessible
              role="listitem"
              aria-label={`${heading}: ${formatValue(vector, format)}`}
              style={styles.tile}
            >
              <AppText variant="label" tone="accent" centered>
                {heading}
              </AppText>
              {vector.map((component, row) => (
                <AppText key={row} variant="label" selectable centered style={styles.component}>
                  {formatValue(component, format)}
                </AppText>
              ))}
            </View>
          );
        })}
      </Row>
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    gap: SPACE.xs,
    maxWidth: '100%',
    padding: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  // Ruled apart, since a long complex component takes two lines.
  component: { paddingTop: SPACE.xs, borderTopWidth: 1, borderColor: colors.line },
}));
