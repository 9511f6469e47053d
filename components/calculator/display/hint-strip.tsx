import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { isMatrix, type Success } from '@/engine';
import { copyText } from '@/hooks/feedback';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';
import { applyCompletion, completionsAt } from '@/lib/editor/completion';
import { signatureAt } from '@/lib/editor/signature';
import { joinWithAnd } from '@/lib/phrases';
import { useLine } from '@/stores/line';

import { useVocabulary } from '../use-vocabulary';
import { DisplayText, MarkedLine } from './display-text';
import type { DisplayForms } from './use-display-forms';
import type { Reading } from './use-reading';

/** A form longer than this is offered by its name, so that the strip's edge cuts no number. */
const LONGEST_FORM = { phone: 16, tablet: 36 };

interface Offer {
  readonly text: string;
  /** What a screen reader says. */
  readonly name: string;
  readonly onPress: () => void;
}

export interface HintStripProps {
  readonly stage: Reading['stage'];
  readonly forms: DisplayForms;
}

function resultOffers({ value, text }: Success, { others, choose }: DisplayForms, longest: number): Offer[] {
  const offers = others.map((other) => {
    const shown = other.text.length > longest ? other.form : other.text;
    return { text: shown, name: `Show as ${shown}`, onPress: () => choose(other.form) };
  });
  const isGrid = value !== undefined && isMatrix(value);
  return isGrid
    ? [...offers, { text: 'copy', name: 'Copy the matrix', onPress: () => copyText(text) }]
    : offers;
}

/** One line of help under the result: completions, or else a signature, or else more about the result. */
export function HintStrip({ stage, forms }: HintStripProps): ReactNode {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const line = useLine();
  const vocabulary = useVocabulary();

  const completions = completionsAt(line, vocabulary).map((completion) => ({
    text: completion.word,
    name: `Insert ${completion.word}`,
    onPress: () => useLine.setState((latest) => applyCompletion(latest, completion)),
  }));
  if (completions.length > 0) return <Offers label="Completions" offers={completions} />;

  const signature = signatureAt(line, vocabulary);
  if (signature)
    return <MarkedLine text={signature} mark="parameter" numberOfLines={2} style={styles.words} />;

  if (!forms.shown?.ok || stage === 'stale') return null;
  const offers = resultOffers(forms.shown, forms, LONGEST_FORM[isTablet ? 'tablet' : 'phone']);
  if (offers.length > 0) return <Offers label="Other forms" offers={offers} />;

  const names = [...new Set(forms.shown.definitions.map(({ name }) => name))];
  if (names.length === 0) return null;
  return (
    <DisplayText numberOfLines={1} style={styles.words}>
      {stage === 'entered' ? 'Saved' : 'Enter saves'} {joinWithAnd(names)}
    </DisplayText>
  );
}

function Offers({ label, offers }: { readonly label: string; readonly offers: readonly Offer[] }): ReactNode {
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
      {offers.map(({ text, name, onPress }) => (
        <Touchable key={name} aria-label={name} onPress={onPress} style={styles.target}>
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
