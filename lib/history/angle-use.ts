import type { Context } from '@/engine';

const ANGLE_WORDS = /^(a?(sin|cos|tan)|atan2|arg|polar|°)$/;

/** Whether a line, or a function that it reaches, has a word that follows the angle unit. */
export function usesAngles(line: string, { definitions }: Context): boolean {
  // Visiting a Set also visits what is added on the way, each text once.
  const texts = new Set([line]);
  for (const text of texts) {
    for (const word of text.match(/[A-Za-z_]\w*|°(?![CF])/g) ?? []) {
      if (ANGLE_WORDS.test(word)) return true;
      const definition = definitions.get(word);
      if (definition?.kind === 'function') texts.add(definition.body);
    }
  }
  return false;
}
