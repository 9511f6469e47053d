import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Accented } from '@/components/ui/accented';
import { AppText } from '@/components/ui/app-text';
import { useCardStyles } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Touchable } from '@/components/ui/touchable';
import type { Tool } from '@/constants/tools';
import { themedStyles } from '@/hooks/use-theme';

interface ToolTileProps {
  readonly tool: Tool;
  readonly greyed?: boolean;
  readonly onPress: () => void;
}

export function ToolTile({ tool, greyed, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  const { card } = useCardStyles();
  return (
    <Touchable onPress={onPress} style={[card, styles.tile, greyed && styles.greyed]}>
      <Accented accent={tool.accent}>
        <IconSquare icon={tool.icon} size={52} look={greyed ? 'plain' : 'tinted'} />
      </Accented>
      <View style={styles.words}>
        <AppText variant="title" tone={greyed ? 'muted' : 'text'}>
          {tool.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {tool.summary}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The words sit under the icon in a narrow tile, and beside it where large text leaves one column.
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  greyed: { backgroundColor: colors.page, borderColor: colors.strongLine, borderStyle: 'dashed' },
}));
