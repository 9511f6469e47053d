import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';

type Problem = string | undefined;

interface NameDialogProps {
  readonly title: string;
  readonly initialName: string;
  readonly hint?: string;
  readonly saveLabel?: string;
  /** Gives a message to refuse the name, which keeps the dialog open. */
  readonly onSave: (name: string) => Problem | Promise<Problem>;
  readonly onClose: () => void;
}

export function NameDialog({
  title,
  initialName,
  hint,
  saveLabel = 'Save',
  onSave,
  onClose,
}: NameDialogProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<Problem>();
  const input = useRef<TextInput>(null);

  // A frame late, because a sheet that has just closed hands the focus back to its own button.
  useEffect(() => {
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, []);

  const save = async (): Promise<void> => {
    const refusal = name.trim() === '' ? 'Enter a name' : await onSave(name.trim());
    setProblem(refusal);
    if (!refusal) onClose();
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" look="outline" grow onPress={onClose} />
          <Button label={saveLabel} grow onPress={() => void save()} />
        </>
      }
    >
      <TextField
        ref={input}
        selectTextOnFocus
        label="Name"
        value={name}
        hint={hint}
        error={problem}
        enterKeyHint="done"
        onChangeText={(text) => {
          setName(text);
          setProblem(undefined);
        }}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
