import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { BoxData, BoxKind } from '@/lib/paste/shapes';
import { showToast } from '@/stores/toast';

import { SavedDataSheet } from './saved-data-sheet';

interface BoxActionsProps<Box extends BoxKind> {
  /** The label of the box, which tells its buttons from those of another. */
  readonly label: string;
  readonly box: Box;
  readonly canSave: boolean;
  readonly canClear: boolean;
  readonly onPaste: (text: string) => void;
  readonly onOpen: (data: BoxData[Box]) => void;
  readonly onSave: () => void;
  readonly onClear: () => void;
}

/** Paste, Open, Save and Clear, under a data box or a matrix grid. */
export function BoxActions<Box extends BoxKind>({
  label,
  box,
  canSave,
  canClear,
  ...on
}: BoxActionsProps<Box>): ReactNode {
  const [opening, setOpening] = useState(false);

  const paste = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '');
    if (/\S/.test(text)) on.onPaste(text);
    else showToast({ message: 'Nothing to paste. Copy some numbers, or paste straight into the field.' });
  };

  const open = (): void => {
    Keyboard.dismiss();
    setOpening(true);
  };

  return (
    <View style={useStyles().row}>
      <BoxAction verb="Paste" of={label} icon="clipboard-outline" onPress={() => void paste()} />
      <BoxAction verb="Open" of={label} icon="folder-open-outline" onPress={open} />
      <BoxAction verb="Save" of={label} icon="save-outline" disabled={!canSave} onPress={on.onSave} />
      <BoxAction verb="Clear" of={label} icon="backspace-outline" disabled={!canClear} onPress={on.onClear} />
      {opening && <SavedDataSheet kind={box} onPick={on.onOpen} onClose={() => setOpening(false)} />}
    </View>
  );
}

interface BoxActionProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  readonly verb: string;
  readonly of: string;
  readonly icon: IconName;
}

/** A narrow button, so that four fit under a box on a small phone. */
function BoxAction({ verb, of, icon, ...props }: BoxActionProps): ReactNode {
  return (
    <Touchable aria-label={`${verb} ${of}`} style={useStyles().action} {...props}>
      <Icon name={icon} size={18} tone="accent" />
      <AppText variant="caption">{verb}</AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
