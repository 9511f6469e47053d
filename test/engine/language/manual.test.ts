import { readFileSync } from 'node:fs';

import { outcomeOf, textOf } from '@/test/support/engine';

const TABLES = readFileSync('docs/language.md', 'utf8').split(/\r?\n\r?\n/);

/** The first two columns of the tables with this heading, each cell as its pieces of code. */
function examplesUnder(heading: string) {
  return TABLES.filter((table) => table.startsWith(`| ${heading} `))
    .flatMap((table) => table.split('\n').slice(2))
    .map((row) => row.split('|').slice(1, 3))
    .map((cells) => cells.map((cell) => Array.from(cell.matchAll(/`([^`]+)`/g), ([, code]) => code)));
}

test.each(examplesUnder('Line'))('the manual is right that %j gives %j', async ([line], [result]) => {
  expect(await textOf(line)).toBe(result);
});

test.each(examplesUnder('Refused'))('the manual is right that %j should be %j', async (refused, mended) => {
  for (const line of refused) expect((await outcomeOf(line)).ok).toBe(false);
  for (const line of mended) expect((await outcomeOf(line)).ok).toBe(true);
});
