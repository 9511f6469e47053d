import * as fc from 'fast-check';

import { findDependents, markRecursion } from '@/lib/definitions/dependents';

import { userFunction } from '../support/records';

const COUNT = 8;
const callGraphs = fc.array(fc.array(fc.nat(COUNT), { maxLength: 2 }), {
  minLength: COUNT,
  maxLength: COUNT,
});

const functionsOf = (graph) =>
  graph.map((callees, n) => userFunction(`f${n}`, ['x', ...callees.map((m) => `f${m}(x)`)].join(' + ')));

function reaches(graph, from, to) {
  const reached = new Set(graph[from]);
  for (const n of reached) graph[n]?.forEach((m) => reached.add(m));
  return reached.has(to);
}

it('agrees with plain reachability on any graph of calls', () => {
  const property = fc.property(callGraphs, (graph) => {
    const functions = functionsOf(graph);
    expect(markRecursion(functions).map((f) => f.isRecursive)).toEqual(
      graph.map((_, n) => reaches(graph, n, n)),
    );
    expect(findDependents('f0', functions)).toEqual(
      functions.filter((_, n) => n > 0 && reaches(graph, n, 0)).map(({ name }) => name),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

it('follows a cycle longer than the stack is deep', () => {
  const ring = functionsOf(Array.from({ length: 15_000 }, (_, n) => [(n + 1) % 15_000]));
  expect(markRecursion(ring).every((f) => f.isRecursive)).toBe(true);
});
