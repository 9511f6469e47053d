import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { otherForms, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useNumberFormat } from '@/hooks/use-number-format';
import { themedStyles } from '@/hooks/use-theme';
import { applyCompletion, completionsAt } from '@/lib/editor/completion';
import { signatureAt } from '@/lib/editor/signature';
import { joinWithAnd } from '@/lib/phrases';
import { useLine } from '@/stores/line';
import { useSettings } from '@/stores/settings';

import { DisplayText, MarkedLine } from './display-text';
import type { Reading } from './use-reading';
import { useVocabulary } from './use-vocabulary';

interface Offer {
  readonly text: string;
  readonly onPress: () => void;
}

/** One line of help under the result: completions, or else a signature, or else more about the result. */
export function HintStrip({ reading: { stage, outcome } }: { readonly reading: Reading }): ReactNode {
  const styles = useStyles();
  const line = useLine();
  const vocabulary = useVocabulary();

  const completions = completionsAt(line, vocabulary).map((completion) => ({
    text: completion.word,
    onPress: () => useLine.setState((latest) => applyCompletion(latest, completion)),
  }));
  if (completions.length > 0) return <Offers label="Completions" verb="Insert" offers={completions} />;

  const signature = signatureAt(line, vocabulary);
  if (signature)
    return <MarkedLine text={signature} mark="parameter" numberOfLines={2} style={styles.words} />;

  return (
    outcome?.ok && stage !== 'stale' && <AboutResult success={outcome} isEntered={stage === 'entered'} />
  );
}

function AboutResult({
  success,
  isEntered,
}: {
  readonly success: Success;
  readonly isEntered: boolean;
}): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const { ans, definitions } = success;

  const forms = (ans === undefined ? [] : otherForms(ans, format, angleUnit))
    .filter(({ text }) => text !== success.text)
    .map(({ text }) => ({ text, onPress: () => copyText(text) }));
  if (forms.length > 0) return <Offers label="Other forms" verb="Copy" offers={forms} />;

  const names = [...new Set(definitions.map(({ name }) => name))];
  if (names.length === 0) return null;
  return (
    <DisplayText numberOfLines={1} style={styles.words}>
      {isEntered ? 'Saved' : 'Enter saves'} {joinWithAnd(names)}
    </DisplayText>
  );
}

interface OffersProps {
  readonly label: string;
  /** What pressing one does with its text. */
  readonly verb: string;
  readonly offers: readonly Offer[];
}

function Offers({ label, verb, offers }: OffersProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.offers}
    >
      {offers.map(({ text, onPress }) => (
        <Touchable key={text} aria-label={`${verb} ${text}`} onPress={onPress} style={styles.target}>
          <View style={styles.chip}>
            <DisplayText variant="label" ink="text" centered>
              {text}
            </DisplayText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ display }) => ({
  words: { flex: 1, textAlign: 'right' },
  offers: { flexGrow: 1, justifyContent: 'flex-end', gap: 6 },
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: display.line,
    backgroundColor: display.pill,
  },
}));
