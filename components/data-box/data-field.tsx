import { useState, type ReactNode } from 'react';

import { Pager } from '@/components/tool/pager';
import { Button } from '@/components/ui/button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { partFrom, partFromRow, partUntil, textOf, withPart, type Part } from '@/lib/paste/parts';
import { runInSlices } from '@/lib/slices';

import { useLongPaste } from './use-long-paste';

/** A text field lays out all that it holds on every key. */
const LONGEST_SHOWN = 10_000;
const WHOLE: Part = { before: 0, after: 0 };

interface DataFieldProps extends TextFieldProps {
  /** The row that couldn't be read, where editing starts. */
  readonly badRow?: number;
  /** Shown straight under the field. */
  readonly children: ReactNode;
}

/** A field for text of any length. Long text shows only its start, and is edited a part at a time. */
export function DataField({ value, onChangeText, badRow, children, ...props }: DataFieldProps): ReactNode {
  // A part belongs to one text, so a paste or a saved dataset ends the editing.
  const [editing, setEditing] = useState<{ text: string; part: Part }>();
  const part = value.length <= LONGEST_SHOWN ? WHOLE : editing?.text === value ? editing.part : undefined;
  const show = (next: Part): void => setEditing({ text: value, part: next });

  const edit = (edited: string): void => {
    if (!part) return;
    const text = withPart(value, part, edited);
    setEditing(edited.length <= LONGEST_SHOWN ? { text, part } : undefined);
    onChangeText(text);
  };
  const input = useLongPaste(LONGEST_SHOWN, edit);

  return (
    <>
      <TextField
        // A new field for each part, so that it opens scrolled to the top.
        key={part?.before ?? 0}
        ref={input}
        multiline
        keyboardType="numbers-and-punctuation"
        value={part ? textOf(value, part) : `${textOf(value, partFrom(value, 0))}…`}
        readOnly={!part}
        onChangeText={edit}
        {...props}
      />
      {children}
      {part && part !== WHOLE && (
        <Pager
          of="part"
          place={`Editing one part, ${Math.round((100 * part.before) / value.length)}% of the way in`}
          isFirst={part.before === 0}
          isLast={part.after === 0}
          onPrevious={() => show(partUntil(value, part.before))}
          onNext={() => show(partFrom(value, value.length - part.after))}
        />
      )}
      {(!part || (part !== WHOLE && badRow !== undefined)) && (
        <Button
          label={badRow === undefined ? 'Edit long data' : `Edit row ${badRow}`}
          look="outline"
          onPress={() => void runInSlices(partFromRow(value, badRow ?? 1)).then(show)}
        />
      )}
    </>
  );
}
