import { Memo } from '../../memo';
import { keysOf, type Name } from '../lexicon/names';
import type { Vocabulary } from '../lexicon/vocabulary';

const shortestMended = 5;
const shortestReplaced = 7;
const soundAlike = /^(?:[ck]{2}|[csz]{2}|[iy]{2}|[fv]{2})$/;

/** One letter added, dropped or swapped. A wrong letter in a short word makes another word: "batter". */
function isSlip(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const [typedRest, meantRest] = [typed.slice(at + 1), meant.slice(at + 1)];
  // So does one more at the end: "milky".
  if (typed.length > meant.length)
    return typedRest === meant.slice(at) && (typedRest !== '' || at >= shortestReplaced);
  if (typed.length < meant.length) return typed.slice(at) === meantRest;
  if (typedRest === meantRest)
    return typed.length >= shortestReplaced || soundAlike.test(typed.charAt(at) + meant.charAt(at));
  return (
    typed[at] === meant[at + 1] &&
    typed[at + 1] === meant[at] &&
    typedRest.slice(1) === meantRest.slice(1)
  );
}

const undouble = (key: string) => key.replace(/(.)\1/g, '$1');

interface Spelling {
  key: string;
  name: Name;
  /** `key` without doubled letters, cached on first use. */
  undoubledKey?: string;
}

const spellingsByLetter = new Memo<string, Spelling[]>(500);

function spellingsOf(letter: string, { names, language, region }: Vocabulary): Spelling[] {
  return spellingsByLetter.get(language.code + region + letter, () =>
    names
      .pages(letter)
      .flatMap((page) =>
        [...page].flatMap(([key, name]) =>
          name.strength === 'weak' ? [] : { key: key.replace(/^[=?]/, ''), name },
        ),
      ),
  );
}

/** Finds the name that `text` is a typo or a misspelling of ("brocolli"). */
export function correctTypo(text: string, vocabulary: Vocabulary): Name | null {
  const { language } = vocabulary;
  const { exact, loose } = keysOf(text, language);
  if (exact.length < shortestMended || /\d/.test(exact)) return null;
  const undoubled = undouble(loose);
  let found: Name | null = null;
  for (const spelling of spellingsOf(exact.charAt(0), vocabulary)) {
    const { key, name } = spelling;
    if (Math.abs(key.length - loose.length) > 2) continue;
    const sharesStart =
      key[1] === loose[1] || key[2] === loose[2] || key[1] === loose[2] || key[2] === loose[1];
    if (!sharesStart) continue;
    spelling.undoubledKey ??= undouble(key);
    if (spelling.undoubledKey === undoubled) return name;
    const isNear = isSlip(loose, key) || isSlip(exact, key);
    if (isNear && (!found || language.everyday.includes(name.text))) found = name;
  }
  return found;
}
