import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Fill } from './row';
import { ScrollPane } from './scroll-pane';

interface PanesProps {
  readonly first: ReactNode;
  readonly second: ReactNode;
}

/** Two columns that scroll apart where there is room, and otherwise one. */
export function Panes({ first, second }: PanesProps): ReactNode {
  const { twoPanes } = useLayout();
  return (
    <Fill style={styles.panes}>
      <Fill>
        <ScrollPane>
          {first}
          {!twoPanes && second}
        </ScrollPane>
      </Fill>
      {twoPanes && (
        <Fill style={styles.second}>
          <ScrollPane>{second}</ScrollPane>
        </Fill>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: 'row' }, second: { marginLeft: -SPACE.sm } });
