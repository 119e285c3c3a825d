import { keyOf, type Name, type Vocabulary } from '../lexicon/names';

const shortestMended = 5;
const shortestReplaced = 7;
const soundAlike = /^(?:[ck]{2}|[csz]{2}|[iy]{2}|[fv]{2})$/;

/** One letter added, dropped or swapped. A wrong letter in a short word makes another word: "batter". */
function isSlip(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const [typedRest, meantRest] = [typed.slice(at + 1), meant.slice(at + 1)];
  if (typed.length > meant.length) return typedRest === meant.slice(at);
  if (typed.length < meant.length) return typed.slice(at) === meantRest;
  if (typedRest === meantRest)
    return typed.length >= shortestReplaced || soundAlike.test(typed.charAt(at) + meant.charAt(at));
  return (
    typed[at] === meant[at + 1] &&
    typed[at + 1] === meant[at] &&
    typedRest.slice(1) === meantRest.slice(1)
  );
}

const undoubled = (key: string) => key.replace(/(.)\1/g, '$1');

/** The name that some words are a slip of the finger for, or a misspelling of ("brocolli"). */
export function mendTypo(text: string, { names, language }: Vocabulary): Name | null {
  const typed = keyOf(text, language);
  const spelled = keyOf(text, language, true).slice(1);
  if (spelled.length < shortestMended || /\d/.test(typed)) return null;
  let found: Name | null = null;
  for (const [marked, name] of names) {
    const key = marked[0] === '=' || marked[0] === '?' ? marked.slice(1) : marked;
    if (key[0] !== typed[0] || Math.abs(key.length - typed.length) > 3 || name.strength === 'weak')
      continue;
    if (undoubled(key) === undoubled(typed)) return name;
    const isNear = isSlip(typed, key) || isSlip(spelled, keyOf(name.text, language, true).slice(1));
    if (isNear && (!found || language.everyday.includes(name.text))) found = name;
  }
  return found;
}
