import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/theme';
import { formatValue } from '@/engine';
import { themedStyles } from '@/hooks/use-theme';
import { MAX_GRID_SIDE, type BoxData, type BoxKind } from '@/lib/paste/shapes';
import { countOf } from '@/lib/phrases';
import { deleteData, type NamedData } from '@/stores/saved-data';

const PREVIEWED = 12;

interface SavedDataRowProps {
  readonly record: NamedData;
  readonly box: BoxKind;
  readonly onPick: (data: BoxData[BoxKind]) => void;
  readonly onRename: () => void;
}

function describe(record: NamedData): string {
  const short = (x: number): string => formatValue(x, { digits: 4, notation: 'auto' });
  if ('cells' in record) {
    return `${record.rows}×${record.cols} · ${record.cells.slice(0, PREVIEWED).map(short).join(', ')}`;
  }
  const { values, pairedY } = record;
  const start = values
    .slice(0, PREVIEWED)
    .map((x, at) => (pairedY ? `(${short(x)}, ${short(pairedY[at])})` : short(x)));
  const more = values.length > PREVIEWED ? ', …' : '';
  return `${countOf(values.length, pairedY ? 'pair' : 'value')} · ${start.join(', ')}${more}`;
}

/** Why the whole record can't go into this box, if it can't. */
function misfit(record: NamedData, box: BoxKind): string | undefined {
  if ('cells' in record) {
    return Math.max(record.rows, record.cols) > MAX_GRID_SIDE ? 'Too large for the grid' : undefined;
  }
  if (box === 'pairs') return record.pairedY ? undefined : 'Has no y values';
  return record.pairedY && 'Choose a column';
}

export function SavedDataRow({ record, box, onPick, onRename }: SavedDataRowProps): ReactNode {
  const styles = useStyles();
  const { name } = record;
  const reason = misfit(record, box);
  const words = (
    <>
      <AppText variant="heading">{name}</AppText>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {describe(record)}
      </AppText>
    </>
  );
  return (
    <View style={styles.row}>
      {reason === undefined ? (
        <Touchable
          aria-label={`Use ${name}`}
          style={styles.words}
          onPress={() => onPick(record as BoxData[BoxKind])}
        >
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>
          {words}
          <ChipRow>
            <AppText variant="caption" style={styles.reason}>
              {reason}
            </AppText>
            {'pairedY' in record &&
              record.pairedY &&
              Object.entries({ x: record.values, y: record.pairedY }).map(([column, values]) => (
                <Chip
                  key={column}
                  label={column}
                  aria-label={`Use ${name}.${column}`}
                  onPress={() => onPick({ values })}
                />
              ))}
          </ChipRow>
        </View>
      )}
      <IconButton icon="create-outline" look="bare" label={`Rename ${name}`} onPress={onRename} />
      <IconButton
        icon="trash-outline"
        look="bare"
        label={`Delete ${name}`}
        onPress={() => void deleteData(record)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.line },
  words: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
  reason: { alignSelf: 'center' },
}));
