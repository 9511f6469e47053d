import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone's text field grows and handles Enter by itself; `use-browser-editor.web.ts` adds both. */
export function useBrowserEditor(_editorRef: RefObject<TextInput | null>, _enter: () => void): void {}
