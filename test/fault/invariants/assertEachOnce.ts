import { expect } from 'vitest';
import { createCounter } from '../runContext';

export function assertEachOnce(
  expectedKeys: Iterable<string>,
  actualKeys: string[],
  message: string,
) {
  const counter = createCounter();
  actualKeys.forEach(counter.increment);
  const wrongCounts = [...expectedKeys]
    .filter((key) => counter.getCount(key) !== 1)
    .map((key) => `${key}: ${counter.getCount(key)} times`);
  expect(wrongCounts, message).toEqual([]);
}
