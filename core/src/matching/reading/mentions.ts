import { keyOf, type Name, type Vocabulary } from '../lexicon/names';
import { splitCompound } from './compound';

/** The last name in some words, and the words that are left. */
export function lastMention(
  words: readonly string[],
  vocabulary: Vocabulary,
): { name: Name; rest: string[] } | null {
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - 5); start < end; start++) {
      const name = vocabulary.names.get(keyOf(words.slice(start, end), vocabulary.language));
      if (name) return { name, rest: [...words.slice(0, start), ...words.slice(end)] };
    }
    const parts = splitCompound(words[end - 1] ?? '', vocabulary);
    const name = parts && vocabulary.names.get(parts.key);
    if (name)
      return { name, rest: [...words.slice(0, end - 1), parts.modifier, ...words.slice(end)] };
  }
  return null;
}
