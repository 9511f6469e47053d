import { useEffect, useRef, type Ref } from 'react';

/** Takes a long paste before the field does: a browser spends half a minute inserting 100,000 rows. */
export function useLongPaste(longest: number, onText: (text: string) => void): Ref<HTMLTextAreaElement> {
  const ref = useRef<HTMLTextAreaElement>(null);
  useEffect(() => {
    const field = ref.current;
    if (!field) return undefined;
    const take = (event: ClipboardEvent): void => {
      const pasted = event.clipboardData?.getData('text') ?? '';
      if (pasted.length <= longest || field.readOnly) return;
      event.preventDefault();
      onText(field.value.slice(0, field.selectionStart) + pasted + field.value.slice(field.selectionEnd));
    };
    field.addEventListener('paste', take);
    return () => field.removeEventListener('paste', take);
  }, [longest, onText]);
  return ref;
}
