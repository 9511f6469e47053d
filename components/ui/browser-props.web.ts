import type { KeyboardEvent, MouseEvent } from 'react';

export const KEEP_FOCUS: object = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
