import { expect, test } from 'vitest';
import { Memo, ScopedMemo } from '../src/memo';

test('a memo makes a value once, null included', () => {
  const memo = new Memo<string, string | null>(10);
  memo.get('milk', () => null);
  expect(memo.get('milk', () => 'made again')).toBeNull();
});

test('past its weight, a memo forgets the oldest values and keeps the newest', () => {
  const memo = new Memo<number, string>(10, (text) => text.length);
  for (const key of [1, 2, 3]) memo.get(key, () => 'four');
  expect(memo.get(3, () => '')).toBe('four');
  expect(memo.get(1, () => '')).toBe('');
});

test('a memo keeps a value that is read between insertions', () => {
  const memo = new Memo<number, string>(6);
  memo.get(0, () => 'cached');
  for (let key = 1; key < 20; key++) {
    memo.get(key, () => 'other');
    expect(memo.get(0, () => 'recomputed')).toBe('cached');
  }
});

test('a scoped memo caches one key separately in each scope', () => {
  const memo = new ScopedMemo<string, string[]>(10, () => 1);
  const [firstScope, secondScope] = [{}, {}];
  memo.get(firstScope, 'milk', () => ['first']);

  expect(memo.get(secondScope, 'milk', () => ['second'])).toEqual(['second']);
  expect(memo.get(firstScope, 'milk', () => ['recomputed'])).toEqual(['first']);
});

test('the scopes of a scoped memo share its maximum weight', () => {
  const memo = new ScopedMemo<number, string[]>(4, () => 1);
  const [idleScope, busyScope] = [{}, {}];
  memo.get(idleScope, 0, () => ['cached']);
  for (const key of [1, 2, 3, 4]) memo.get(busyScope, key, () => []);

  expect(memo.get(idleScope, 0, () => ['recomputed'])).toEqual(['recomputed']);
});
