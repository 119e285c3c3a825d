import type { Category, Theme } from '../../catalog/category';
import type { Amount } from '../../catalog/measure';
import { aisles } from './aisles';
import type { Aisle, Form, KindEntry, Role } from './entry';

/** A kind, with all that it inherits filled in. */
export interface Kind {
  id: string;
  entry: KindEntry;
  /** Its own id and those of all wider kinds, nearest first. */
  lineage: readonly string[];
  /** The nearest kind marked `secondary` among itself and its parents. */
  secondaryId: string | null;
  category: Category;
  usual: Amount;
  pieceGrams: number | null;
  forms: readonly Form[] | null;
  role: Role;
  plain: boolean;
  madeOf: readonly string[];
  themes: readonly Theme[];
  icon: string;
}

/** Stored after an offer's own kind where fresh produce is sold sliced, diced or grated. */
export const cutProduceId = 'cut-produce';

const kinds = new Map<string, Kind>();

/** Null for an id that this release's lexicon lacks. */
export function kindById(id: string): Kind | null {
  const known = kinds.get(id);
  if (known) return known;
  const aisle = aisles.find((candidate) => Object.hasOwn(candidate.kinds, id));
  const entry = aisle?.kinds[id];
  if (!aisle || !entry) return null;
  const kind = resolveKind(id, entry, aisle.defaults);
  kinds.set(id, kind);
  return kind;
}

/** Whether a kind is another, or one of its varieties. */
export function isA(kind: Kind, wider: Kind): boolean {
  return kind.lineage.includes(wider.id);
}

/** Whether `kind` is a secondary variety that a term for `termKind` does not ask for explicitly. */
export function isSecondaryVariety({ secondaryId }: Kind, termKind: Kind): boolean {
  const secondaryKind = secondaryId === null ? null : kindById(secondaryId);
  return secondaryKind !== null && secondaryKind !== termKind && isA(secondaryKind, termKind);
}

/** Varieties of one thing, such as sourdough and baguette, or thighs and drumsticks. */
export function isKin(kind: Kind, other: Kind): boolean {
  if (isA(kind, other) || isA(other, kind)) return true;
  return kind.lineage.some((id) => other.lineage.includes(id) && !kindById(id)?.entry.umbrella);
}

/** Whether other products are made from it. */
export function isRaw({ role }: Kind): boolean {
  return role === 'flavour' || role === 'ingredient';
}

/** Whether a vegan one would be an imitation. */
export function isAnimal({ category, themes, lineage }: Kind): boolean {
  const isFromAnimals = category === 'meat' || category === 'fish' || category === 'dairy';
  return isFromAnimals && !themes.includes('plant-based') && !lineage.includes('margarine');
}

const nonFood: readonly Category[] = ['household', 'drugstore', 'pets', 'baby', 'other'];

/** Food for pets and babies does not count. */
export function isFood(category: Category): boolean {
  return !nonFood.includes(category);
}

function resolveKind(id: string, entry: KindEntry, defaults: Aisle['defaults']): Kind {
  const parent = entry.parent ? kindById(entry.parent) : null;
  const base = parent ?? defaults;
  const wider = widerIds(entry).flatMap((widerId) => kindById(widerId)?.lineage ?? []);
  return {
    id,
    entry,
    lineage: [...new Set([id, ...wider])],
    secondaryId: entry.secondary ? id : (parent?.secondaryId ?? null),
    category: entry.category ?? base.category,
    usual: parent && !entry.usual ? parent.usual : readUsual(entry.usual ?? defaults.usual),
    pieceGrams: entry.pieceGrams ?? parent?.pieceGrams ?? null,
    forms: entry.forms ?? base.forms ?? null,
    role: entry.role ?? base.role ?? 'product',
    plain: entry.plain ?? base.plain ?? false,
    madeOf: entry.madeOf ?? parent?.madeOf ?? [],
    themes: entry.themes ?? base.themes ?? [],
    icon: entry.icon ?? base.icon,
  };
}

function widerIds({ parent, also = [] }: KindEntry): readonly string[] {
  return parent ? [parent, ...also] : also;
}

function readUsual(usual: string): Amount {
  const [figure, unit] = usual.split(' ');
  const value = Number(figure);
  if (unit === 'g' || unit === 'ml')
    return { value: value / 1000, measure: unit === 'g' ? 'kg' : 'l' };
  return { value, measure: unit === 'kg' || unit === 'l' ? unit : 'piece' };
}

let childIds: Map<string, string[]> | undefined;

function findChildIds(): Map<string, string[]> {
  const found = new Map<string, string[]>();
  for (const aisle of aisles) {
    for (const [id, entry] of Object.entries(aisle.kinds)) {
      for (const widerId of widerIds(entry)) {
        const siblings = found.get(widerId);
        if (siblings) siblings.push(id);
        else found.set(widerId, [id]);
      }
    }
  }
  return found;
}

/** The ids of a kind and of all its varieties. */
export function varietyIds(id: string): ReadonlySet<string> {
  childIds ??= findChildIds();
  const ids = new Set([id]);
  for (const next of ids) childIds.get(next)?.forEach((child) => ids.add(child));
  return ids;
}
