// Props that only a browser needs; `browser-props.web.ts` has them.

/** Lets a key be clicked without taking the focus from the field that it types into. */
export const KEEP_FOCUS: object = {};

/** Lets Space press a radio, tab, checkbox or switch, as it does a button. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
