import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/row';
import { ScaledText } from '@/components/ui/scaled-text';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { LineEditor } from '../editor/line-editor';
import type { SystemKeyboard } from '../editor/use-system-keyboard';
import { AnglePill } from './angle-pill';
import { DisplayGround } from './display-ground';
import { HintStrip, type HintStripProps } from './hint-strip';
import { ResultView } from './result-view';
import { useDisplayForms } from './use-display-forms';
import { useReading } from './use-reading';

/** Two lines of a signature must fit beside the angle pill. */
const MAX_STRIP_SCALE = 1.2;

interface DisplayProps {
  readonly keyboard: SystemKeyboard;
  /** Takes all the height that is left, where there is no tape to take it. */
  readonly fills?: boolean;
}

export function Display({ keyboard, fills }: DisplayProps): ReactNode {
  const styles = useStyles();
  const { display } = useTheme();
  const { isTablet } = useLayout();
  return (
    <DisplayGround style={[styles.card, isTablet && styles.roomy, fills && styles.fills]}>
      <View style={styles.editorRow}>
        <Fill>
          {/* A field takes up its keyboard only on gaining focus, so each kind gets a field of its own. */}
          <LineEditor key={String(keyboard.isWanted)} withSystemKeyboard={keyboard.isWanted} />
        </Fill>
        <Touchable
          aria-label={keyboard.isWanted ? 'Use the keypad' : 'Use the keyboard'}
          onPress={keyboard.toggle}
          style={styles.keyboardSwitch}
        >
          <View style={styles.disc}>
            <Icon
              name={keyboard.isWanted ? 'calculator-outline' : 'text-outline'}
              size={18}
              color={display.text}
            />
          </View>
        </Touchable>
      </View>
      <Readout />
    </DisplayGround>
  );
}

function Readout(): ReactNode {
  const reading = useReading();
  const forms = useDisplayForms(reading.outcome);
  return (
    <>
      <ResultView {...reading} outcome={forms.shown} />
      <Footer stage={reading.stage} forms={forms} />
    </>
  );
}

const Footer = memo(function Footer(hints: HintStripProps): ReactNode {
  return (
    <Row {...KEEP_FOCUS}>
      <ScaledText maxScale={MAX_STRIP_SCALE}>
        <AnglePill />
        <HintStrip {...hints} />
      </ScaledText>
    </Row>
  );
});

const useStyles = themedStyles(({ display }) => ({
  card: { flexShrink: 1, marginHorizontal: SPACE.sm, marginVertical: 6 },
  roomy: {
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
  fills: { flexGrow: 1 },
  editorRow: { flexDirection: 'row', alignItems: 'flex-start' },
  keyboardSwitch: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.md },
  disc: {
    padding: 7,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: display.line,
    backgroundColor: display.pill,
  },
}));
