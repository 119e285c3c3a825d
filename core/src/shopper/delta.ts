import { z } from 'zod';
import { idSchema } from './fields';
import {
  profileSchema,
  recordsSchema,
  type Collection,
  type Collections,
  type Records,
} from './records';
import { inOrder } from './rules';

const ids = z.array(idSchema);

/** The records that are new or changed, and the ids of those that went. */
export const deltaSchema = recordsSchema.extend({
  profile: profileSchema.nullable(),
  removed: z.object({ basket: ids, list: ids, watched: ids }),
});
export type Delta = z.infer<typeof deltaSchema>;

/** `after` must have been made from `before`: an unchanged record is known by being the same object. */
export function deltaBetween(before: Records, after: Records): Delta {
  return {
    profile: after.profile === before.profile ? null : after.profile,
    basket: changedIn('basket', before, after),
    list: changedIn('list', before, after),
    watched: changedIn('watched', before, after),
    removed: {
      basket: removedFrom('basket', before, after),
      list: removedFrom('list', before, after),
      watched: removedFrom('watched', before, after),
    },
  };
}

export function applyDelta(records: Records, delta: Delta): Records {
  return {
    profile: delta.profile ?? records.profile,
    basket: updated('basket', records, delta, delta.removed.basket),
    list: updated('list', records, delta, delta.removed.list),
    watched: updated('watched', records, delta, delta.removed.watched),
  };
}

function changedIn<Name extends Collection>(name: Name, before: Collections, after: Collections) {
  const unchanged = new Set(before[name]);
  return after[name].filter((record) => !unchanged.has(record));
}

function removedFrom(name: Collection, before: Collections, after: Collections): string[] {
  const left = new Set(after[name].map(({ id }) => id));
  return before[name].map(({ id }) => id).filter((id) => !left.has(id));
}

function updated<Name extends Collection>(
  name: Name,
  records: Collections,
  changed: Collections,
  removed: string[],
) {
  const stale = new Set([...removed, ...changed[name].map(({ id }) => id)]);
  return inOrder(name, records[name].filter(({ id }) => !stale.has(id)).concat(changed[name]));
}
