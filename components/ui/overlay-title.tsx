import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import type { OverlayProps } from './overlay';
import { Fill, Row } from './row';

export function OverlayTitle({ title, onClose }: Omit<OverlayProps, 'children'>): ReactNode {
  return (
    <Row style={styles.bar}>
      <Fill>
        <AppText variant="title" headingLevel={2} numberOfLines={3}>
          {title}
        </AppText>
      </Fill>
      <IconButton icon="close" label="Close" look="bare" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm } });
