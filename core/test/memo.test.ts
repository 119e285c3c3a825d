import { expect, test } from 'vitest';
import { Memo } from '../src/memo';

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
