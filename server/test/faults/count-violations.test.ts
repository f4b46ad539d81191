import { describe, expect, it } from 'vitest';
import { countViolations } from '../../bench/faults/count-violations.js';

const NO_VIOLATIONS = { lostCount: 0, duplicatedCount: 0, outOfOrderCount: 0 };

describe('countViolations', () => {
  it.each([
    ['nothing in a complete history', [0, 1, 2], {}],
    ['a lost message', [0, 2], { lostCount: 1 }],
    ['a duplicated message', [0, 1, 2, 1], { duplicatedCount: 1 }],
    ['an out-of-order message', [0, 2, 1], { outOfOrderCount: 1 }],
  ])('counts %s', (_title, storedIndexes, expectedCounts) => {
    expect(countViolations([0, 1, 2], storedIndexes)).toEqual({
      ...NO_VIOLATIONS,
      ...expectedCounts,
    });
  });
});
