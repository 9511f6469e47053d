import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from './app-text';
import { FieldMessage, type FieldMessageProps } from './field-message';
import { PlainInput, type PlainInputProps } from './plain-input';
import { useScroller } from './scroll-pane';

export interface TextFieldProps extends Omit<PlainInputProps, 'invalid'>, FieldMessageProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** A labelled field that keeps itself clear of the keyboard and scrolls to its own error. */
export function TextField({ label, error, hint, onFocus, onBlur, ...props }: TextFieldProps): ReactNode {
  const scroller = useScroller();
  const field = useRef<View>(null);

  useEffect(() => {
    if (error) scroller?.reveal(field.current);
  }, [error, scroller]);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      <PlainInput
        aria-label={label}
        invalid={Boolean(error)}
        onFocus={(event) => {
          scroller?.follow(field.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          scroller?.follow(null);
          onBlur?.(event);
        }}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
