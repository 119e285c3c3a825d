import { Memo } from '../../memo';
import { dialectOf, type Language } from '../languages/language';
import { aisles } from './aisles';
import { LazyTable } from './lazy-table';
import { isUsedIn, keysOf, readName, type Name } from './names';

/** The names of one language, in the senses that they have in one country. */
export interface Vocabulary {
  language: Language;
  region: string;
  /** By loose key; by `=` and the exact key; or by `?` and the loose key. */
  names: LazyTable<Name>;
}

export function tableKey(name: Name, language: Language): string {
  const { exact, loose } = keysOf(name.text, language);
  return name.strength === 'term' ? `?${loose}` : name.exact ? `=${exact}` : loose;
}

/** A local sense beats a general one. Another country's word serves if it has no rival, but not its brand. */
export function claimOf(name: Name, region: string): number {
  if (!isUsedIn(name, region)) return name.strength === 'brand' ? 0 : 1;
  return name.regions.length > 0 ? 3 : 2;
}

function compileVocabulary(language: Language, region: string): Vocabulary {
  const items: string[] = [];
  const owners: { id: string; isBrand: boolean }[] = [];
  const gather = (list: string, id: string, isBrand: boolean) => {
    const from = items.length;
    owners.length = items.push(...list.split(', '));
    owners.fill({ id, isBrand }, from);
  };
  for (const { kinds } of aisles) {
    for (const id in kinds) {
      const entry = kinds[id];
      if (entry) gather(entry[language.code], id, false);
      if (entry?.brands) gather(entry.brands, id, true);
    }
  }
  const names = new LazyTable<Name>(items, (index, page) => {
    const name = readName(items[index] ?? '', owners[index]?.id ?? '', owners[index]?.isBrand);
    const key = tableKey(name, language);
    const rival = page.get(key);
    // Of "macaroni cheese" and "macaroni and cheese", the second is met by both spellings.
    const hasJoiner = rival?.id === name.id && / (?:and|of|und) /.test(name.text);
    if (hasJoiner || claimOf(name, region) > (rival ? claimOf(rival, region) : 0))
      page.set(key, name);
  });
  return { language, region, names };
}

const byDialect = new Memo<string, Vocabulary>(Infinity);
const byLocale = new Memo<string, Vocabulary | null>(1000);

/** Null where there is no lexicon for the locale's language. */
export function vocabularyOf(locale: string): Vocabulary | null {
  return byLocale.get(locale, () => {
    const dialect = dialectOf(locale);
    return (
      dialect &&
      byDialect.get(dialect.language.code + dialect.region, () =>
        compileVocabulary(dialect.language, dialect.region),
      )
    );
  });
}

/** The name that a whole term is. */
export function nameOf(text: string, { names, language }: Vocabulary): Name | null {
  const { exact, loose } = keysOf(text, language);
  return names.get(exact, '=') ?? names.get(loose, '?') ?? names.get(loose) ?? null;
}
