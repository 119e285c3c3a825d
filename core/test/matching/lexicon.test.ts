import { describe, expect, test } from 'vitest';
import { kindName } from '../../src/matching/kinds';
import { languages, listOf } from '../../src/matching/languages/language';
import { aisles } from '../../src/matching/lexicon/aisles';
import { isUsedIn, readNames } from '../../src/matching/lexicon/names';
import { claimOf, nameOf, tableKey, vocabularyOf } from '../../src/matching/lexicon/vocabulary';
import { shelve, termIn } from './shelf';

const entries = aisles.flatMap(({ kinds }) => Object.entries(kinds));
const byId = new Map(entries);
const widerOf = (id: string) => [byId.get(id)?.parent ?? [], byId.get(id)?.also ?? []].flat();

test('there are over a thousand kinds, each with one id in kebab case', () => {
  expect(byId.size).toBeGreaterThan(1000);
  expect(entries).toHaveLength(byId.size);
  expect([...byId.keys()].filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

test('every kind that an entry names exists', () => {
  const named = entries.flatMap(([id, { madeOf = [] }]) => [...widerOf(id), ...madeOf]);
  expect(named.filter((id) => !byId.has(id))).toEqual([]);
});

test('no kind is wider than itself', () => {
  const loops = [...byId.keys()].filter((id) => {
    const wider = new Set(widerOf(id));
    for (const next of wider) widerOf(next).forEach((one) => wider.add(one));
    return wider.has(id);
  });
  expect(loops).toEqual([]);
});

const dialects = languages.flatMap((language) =>
  language.regions.map(([region]) => ({ language, region, locale: `${language.code}-${region}` })),
);

describe.each(dialects)('in $locale', ({ language, region, locale }) => {
  const names = entries
    .flatMap(([id, entry]) => [
      ...readNames(entry[language.code], id),
      ...(entry.brands ? readNames(entry.brands, id, true) : []),
    ])
    .filter((name) => isUsedIn(name, region));

  test('no name stands on two kinds', () => {
    const owners = new Map();
    const shared = names.flatMap((name) => {
      const key = `${tableKey(name, language)} ${claimOf(name, region)}`;
      const owner = owners.get(key) ?? name.id;
      owners.set(key, owner);
      return owner === name.id ? [] : `${name.text}: ${owner}, ${name.id}`;
    });
    expect(shared).toEqual([]);
  });

  test('every name resolves to its kind, unless it has a local sense or one of its own as a term', () => {
    const vocabulary = vocabularyOf(locale);
    const strays = names.filter(({ text, id }) => {
      const found = vocabulary && nameOf(text, vocabulary);
      return !found || (found.id !== id && found.strength !== 'term' && found.regions.length === 0);
    });
    expect(strays.map(({ text, id }) => `${text}: ${id}`)).toEqual([]);
  });

  test("a kind's usual name, as a term, finds a product of that name", () => {
    const strays = entries.flatMap(([id]) => {
      const text = kindName([id], locale);
      const name = names.find((one) => one.id === id && one.text === text);
      if (!text || name?.strength === 'term') return [];
      const { kinds } = shelve(text, locale);
      return kinds.some((kind) => termIn(text, locale).accepts.has(kind))
        ? []
        : `${text}: ${kinds}`;
    });
    expect(strays).toEqual([]);
  });

  test('every everyday thing is a kind', () => {
    expect(listOf(language.everyday).filter((text) => !termIn(text, locale).kind)).toEqual([]);
  });
});
