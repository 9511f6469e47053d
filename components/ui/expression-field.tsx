import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './text-field';
import { useSymbolKeys } from './use-symbol-keys';

/** A field for a formula or a number, with symbol keys above the keyboard. */
export function ExpressionField(props: TextFieldProps): ReactNode {
  return <TextField {...props} {...useSymbolKeys(props)} />;
}
