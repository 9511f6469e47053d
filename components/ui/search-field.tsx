import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { PlainInput } from './plain-input';

interface SearchFieldProps {
  /** Its name and its placeholder: "Search history". */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <PlainInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" size={18} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          look="bare"
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: TOUCH_SIZE, borderRadius: CORNER.xl, backgroundColor: colors.card },
  lens: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
