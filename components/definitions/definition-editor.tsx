import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import type { DialogProps } from '@/components/ui/dialog-card';
import { ExpressionField } from '@/components/ui/expression-field';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useUnloadGuard } from '@/hooks/use-unload-guard';
import { formFor, isEdited, isTooLongToEdit, type DefinitionForm } from '@/lib/definitions/form';
import { joinWithAnd } from '@/lib/phrases';

import { closeForm } from './editing';
import { FunctionTrial, ValuePreview } from './previews';
import { useDefinitionForm } from './use-definition-form';

const WORDING = {
  variable: {
    name: 'radius',
    label: 'Value',
    example: '2.5',
    advice: 'A number, a list, a matrix or an expression',
  },
  function: {
    name: 'area',
    label: 'Body',
    example: 'pi*x^2',
    advice: 'It can use your definitions, and call itself',
  },
};

const ONE_LINE_LENGTH = 30;

function EditorCard({ title, actions, children }: DialogProps): ReactNode {
  return (
    <Card>
      <AppText variant="title" headingLevel={2}>
        {title}
      </AppText>
      {children}
      <Row wrap>{actions}</Row>
    </Card>
  );
}

/** The add and edit form: a dialog on a phone, and a card in the second pane on a wide screen. */
export function DefinitionEditor({ form }: { readonly form: DefinitionForm }): ReactNode {
  const Frame = useLayout().twoPanes ? EditorCard : Dialog;
  const { field, line, missing, preview, save } = useDefinitionForm(form);
  const textInput = useRef<TextInput>(null);
  const { kind, original } = form;
  const wording = WORDING[kind];
  const toText = { enterKeyHint: 'next', onSubmitEditing: (): void => textInput.current?.focus() } as const;
  const advice = isTooLongToEdit(original)
    ? 'Too long to show. Leave this empty to keep it.'
    : wording.advice;
  const opensLong = formFor(kind, original).text.length > ONE_LINE_LENGTH / useTheme().textScale;
  useUnloadGuard(isEdited(form));

  const actions = (
    <>
      <Button label="Cancel" look="outline" grow onPress={closeForm} />
      <Button label="Save" grow onPress={save} />
    </>
  );

  return (
    <Frame title={`${original ? 'Edit' : 'New'} ${kind}`} onClose={closeForm} actions={actions}>
      <TextField
        label="Name"
        placeholder={wording.name}
        autoFocus={!original}
        {...field('name')}
        {...toText}
      />
      {kind === 'function' && (
        <TextField label="Parameters" placeholder="x, y" {...field('params')} {...toText} />
      )}
      <ExpressionField
        ref={textInput}
        label={wording.label}
        placeholder={wording.example}
        {...(opensLong ? { multiline: true, numberOfLines: 4 } : { enterKeyHint: 'done' })}
        {...field('text', advice)}
      />
      {preview?.warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          message={`Not defined yet: ${joinWithAnd(missing)}`}
          hint="You can save now, and define the rest before you call it."
        />
      )}
      {kind === 'variable' && <ValuePreview label={form.name.trim()} outcome={preview} />}
      {kind === 'function' && <FunctionTrial form={form} line={line} />}
    </Frame>
  );
}
