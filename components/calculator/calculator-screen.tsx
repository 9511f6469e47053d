import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '@/components/ui/page';
import { Fill } from '@/components/ui/row';
import { useLayout } from '@/hooks/use-layout';
import { useWidth } from '@/hooks/use-width';

import { Display } from './display/display';
import { useSystemKeyboard, type SystemKeyboard } from './editor/use-system-keyboard';
import { HomeHeader } from './home-header';
import { Keypad } from './keypad/keypad';
import { Tape } from './tape/tape';
import { useCalculatorLayout } from './use-calculator-layout';
import { WorkPane } from './work-pane';

/** The keys keep their place at the bottom; the display grows upwards into what the tape gives up. */
export function CalculatorScreen(): ReactNode {
  const { width } = useLayout();
  const { arrangement } = useCalculatorLayout();
  const keyboard = useSystemKeyboard();
  if (arrangement === 'sideways') return <SidewaysCalculator keyboard={keyboard} />;
  return (
    <Page header={<HomeHeader width={width} />}>
      <View style={styles.columns}>
        {arrangement === 'pane-beside' && <WorkPane place="beside" />}
        <Fill>
          {arrangement === 'pane-above' && <WorkPane place="above" />}
          {arrangement === 'stacked' && <Tape />}
          <Display keyboard={keyboard} fills={arrangement !== 'stacked'} />
          {!keyboard.isWanted && <Keypad />}
        </Fill>
      </View>
    </Page>
  );
}

/** On a phone's side the keys need the whole height, so the header stays on the display's half. */
function SidewaysCalculator({ keyboard }: { readonly keyboard: SystemKeyboard }): ReactNode {
  const [width, measure] = useWidth();
  if (keyboard.isWanted) {
    return (
      <Page>
        <Display keyboard={keyboard} fills />
      </Page>
    );
  }
  return (
    <Page>
      <View style={styles.columns}>
        <Fill onLayout={measure}>
          <HomeHeader width={width} />
          <Tape />
          <Display keyboard={keyboard} />
        </Fill>
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.keysColumn}
          contentContainerStyle={styles.keysAtBottom}
        >
          <Keypad />
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  // Not `flex`: a phone would add its share to the least width.
  keysColumn: { flexGrow: 0, width: '50%', minWidth: 340 },
  keysAtBottom: { flexGrow: 1, justifyContent: 'flex-end' },
});
