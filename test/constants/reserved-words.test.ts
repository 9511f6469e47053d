import { WORD_REFERENCE } from '@/constants/reserved-words';
import { RESERVED_WORDS } from '@/engine';
import { PHYSICAL_CONSTANTS } from '@/engine/builtins/constants';
import { DISPLAY_FORMS } from '@/engine/builtins/forms';

import { outcomeOf } from '../support/engine';

describe('the word reference', () => {
  it('has one entry for every word, physical constant and display form, and no other', () => {
    const language = [
      ...RESERVED_WORDS.filter((word) => word !== 'const'),
      ...[...PHYSICAL_CONSTANTS.keys()].map((name) => `const.${name}`),
      ...[...DISPLAY_FORMS.keys()].map((name) => `to ${name}`),
    ];
    expect(WORD_REFERENCE.map(({ word }) => word).sort()).toEqual(language.sort());
  });

  it.each(WORD_REFERENCE)('gives $word an example that uses it and runs alone', async ({ word, example }) => {
    expect(example).toContain(word);
    for (const angleUnit of ['rad', 'deg'] as const) {
      expect(await outcomeOf(example, { angleUnit })).toMatchObject({ ok: true, warnings: [] });
    }
  });

  it('puts no square bracket in a signature, since typing one makes a list', () => {
    expect(WORD_REFERENCE.filter(({ signature }) => signature.includes('['))).toEqual([]);
  });

  it('lists exactly the details that each word carries', async () => {
    for (const { word, signature, description, example } of WORD_REFERENCE) {
      if (!signature.endsWith(')')) continue;
      const outcome = await outcomeOf(example);
      const listed =
        /Details: (.*)\.$/
          .exec(description)?.[1]
          .replace(/ \(.*?\)/g, '')
          .split(', ') ?? [];
      expect([word, listed.sort()]).toEqual([word, outcome.ok && Object.keys(outcome.details).sort()]);
    }
  });
});
