import { dayTitle, filterHistory, NO_FILTER, withDayHeadings } from '@/lib/history/search';
import { writeReport } from '@/lib/history/report';
import { runAtOnce } from '@/lib/slices';

import { entry, manyEntries } from '../support/records';

const at = (day, hour, minute = 0) => ({ createdAt: new Date(2025, 2, day, hour, minute).toISOString() });

describe('searching', () => {
  const entries = [
    entry('2 × π', '6.283'),
    entry('Area = 12', '12', { pinned: true }),
    entry('solve(x² − 2, x, 1)', '1.414', { kind: 'solve', pinned: true }),
  ];
  const found = (filter) =>
    filterHistory(entries, { ...NO_FILTER, ...filter }).map((e) => entries.indexOf(e));

  it.each([
    [{ query: '2*pi' }, [0]],
    [{ query: ' AREA=' }, [1]],
    [{ query: 'x^2-2' }, [2]],
    [{ query: '1.41' }, [2]],
    [{ query: '.*' }, []],
    [{ pinnedOnly: true }, [1, 2]],
    [{ pinnedOnly: true, kind: 'expr', query: '2' }, [1]],
  ])('finds %j', (filter, expected) => {
    expect(found(filter)).toEqual(expected);
  });
});

it('heads each local day once', () => {
  const entries = [
    entry('d', '', at(14, 0)),
    entry('c', '', at(13, 23, 59)),
    entry('b', '', at(13, 0)),
    entry('a', '', at(3, 12)),
  ];
  const rows = withDayHeadings(entries).map((row) =>
    'day' in row ? dayTitle(row.day, new Date(2025, 2, 14, 8)) : row.input,
  );
  expect(rows).toEqual(['Today', 'd', 'Yesterday', 'c', 'b', 'Monday 3 March', 'a']);
  expect(dayTitle(new Date(2024, 11, 31).getTime(), new Date(2025, 2, 14))).toBe('31 December 2024');
});

describe('a report', () => {
  it('has a block of time, input and result for each entry, oldest first', () => {
    const entries = [
      entry('solve(sin(x) = 0.5, x, 20)', '30', {
        kind: 'solve',
        angleUnit: 'deg',
        usesAngles: true,
        ...at(14, 9, 5),
      }),
      entry('a = 3\na*2', '6', { angleUnit: 'deg', ...at(13, 17, 30) }),
    ];
    expect(runAtOnce(writeReport(entries)).split('\n\n')).toEqual([
      'Mantissa report: 2 entries',
      '13 Mar 2025, 17:30\nInput: a = 3\n  a*2\nResult: 6',
      '14 Mar 2025, 09:05 · Solver · degrees\nInput: solve(sin(x) = 0.5, x, 20)\nResult: 30',
    ]);
  });

  it('counts what its preview leaves out', () => {
    expect(runAtOnce(writeReport(manyEntries(1002), 2))).toMatch(
      /Input: 2\+1\nResult: 3\n\n… and 1,000 more entries$/,
    );
  });
});
