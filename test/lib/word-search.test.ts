import { WORD_REFERENCE } from '@/constants/reserved-words';
import { groupWords, searchWords } from '@/lib/word-search';

const find = (query: string) => searchWords(WORD_REFERENCE, query).map(({ word }) => word);

describe('word search', () => {
  it('puts the word itself first, then those that start with it, whatever the case', () => {
    expect(find(' SIN ').slice(0, 4)).toEqual(['sin', 'sinh', 'asin', 'asinh']);
  });

  it.each([
    ['average', 'mean'],
    ['standard deviation', 'sd'],
    ['derivative', 'diff'],
    ['arcsin', 'asin'],
    ['speed of light', 'const.c'],
    ['sqrt(', 'sqrt'],
  ])('finds “%s”', (query, word) => {
    expect(find(query)[0]).toBe(word);
  });

  it("doesn't match inside the words of a description", () => {
    expect(find('tan')).not.toContain('const.h');
  });

  it('keeps everything for an empty query, and takes pattern characters as text', () => {
    expect(find('')).toEqual(WORD_REFERENCE.map(({ word }) => word));
    expect(find('.*[')).toEqual([]);
  });

  it("starts the sections with the closest match's group", () => {
    const [first] = groupWords(searchWords(WORD_REFERENCE, 'norm'));
    expect([first.title, first.data[0].word]).toEqual(['Matrices', 'norm']);
  });
});
