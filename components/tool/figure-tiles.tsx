import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FittedText } from '@/components/ui/fitted-text';
import { Grid } from '@/components/ui/grid';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { useFigureTexts, type Figure } from './detail-rows';

interface FigureTilesProps {
  readonly figures: readonly Figure[];
  readonly maxColumns?: number;
}

export function FigureTiles({ figures, maxColumns = 3 }: FigureTilesProps): ReactNode {
  const styles = useStyles();
  const tiles = useFigureTexts(figures);
  const longest = Math.max(...tiles.map(({ text }) => text.length));
  return (
    <Grid role="list" minColumnWidth={Math.max(84, 26 + 9 * longest)} maxColumns={maxColumns} gap={SPACE.sm}>
      {tiles.map(({ label, text }) => (
        <View key={label} accessible role="listitem" aria-label={`${label}: ${text}`} style={styles.tile}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <FittedText variant="figure" selectable>
            {text}
          </FittedText>
        </View>
      ))}
    </Grid>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
}));
