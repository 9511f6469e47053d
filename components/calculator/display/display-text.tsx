import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { TYPEFACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import type { MarkedText } from '@/lib/editor/error-place';

type Ink = 'text' | 'muted' | 'warning' | 'danger' | 'inverse';

/** Text on the display, whose ground is dark in every theme. */
export function DisplayText({
  ink = 'muted',
  style,
  ...props
}: AppTextProps & { readonly ink?: Ink }): ReactNode {
  const { display } = useTheme();
  return <AppText variant="caption" style={[{ color: display[ink] }, style]} {...props} />;
}

interface MarkedLineProps extends AppTextProps {
  readonly text: MarkedText;
  readonly mark: 'parameter' | 'error';
}

export function MarkedLine({ text, mark, ...props }: MarkedLineProps): ReactNode {
  const marks = useMarks();
  return (
    <DisplayText {...props}>
      {text.before}
      <Text style={marks[mark]}>{text.marked}</Text>
      {text.after}
    </DisplayText>
  );
}

const useMarks = themedStyles(({ display }) => ({
  parameter: { fontFamily: TYPEFACE.bold, color: display.text, textDecorationLine: 'underline' },
  error: { fontFamily: TYPEFACE.bold, color: display.inverse, backgroundColor: display.danger },
}));
