import type { TextFieldProps } from '@/components/ui/text-field';
import type { ToolRun } from '@/hooks/use-tool-run';

type TextKey<Form> = { [Key in keyof Form & string]: string extends Form[Key] ? Key : never }[keyof Form &
  string];

/** Ties a text field to its place in a tool's form. Enter runs the form. */
export function fieldProps<Form, Request>(
  tool: ToolRun<Form, Request>,
  field: TextKey<Form>,
): Omit<TextFieldProps, 'label'> {
  return {
    value: tool.form[field] as string,
    error: tool.errors[field],
    enterKeyHint: 'go',
    onChangeText: (text) => tool.change({ [field]: text } as Partial<Form>),
    onSubmitEditing: () => tool.run(),
  };
}
