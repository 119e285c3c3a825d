import { applyEdit } from '@grocery/core/shopper/apply';
import type { Edit } from '@grocery/core/shopper/edit';
import { noRecords, type Records } from '@grocery/core/shopper/records';
import { replaceEqualDeep } from '@tanstack/react-query';

/** Applies edits over records. Whatever equals its last result stays the same object. */
export class View {
  private confirmed = noRecords;
  private applied: readonly { edit: Edit }[] = [];
  private shown = noRecords;

  of(confirmed: Records, edits: readonly { edit: Edit }[]): Records {
    const { applied, shown } = this;
    // After a long time offline, a tick must not replay the whole outbox.
    const goesOn =
      confirmed === this.confirmed && applied.every(({ edit }, at) => edit === edits[at]?.edit);
    const next = edits
      .slice(goesOn ? applied.length : 0)
      .reduce((records, { edit }) => applyEdit(records, edit).records, goesOn ? shown : confirmed);
    this.confirmed = confirmed;
    this.applied = edits;
    this.shown = {
      profile: replaceEqualDeep(shown.profile, next.profile),
      basket: share(shown.basket, next.basket),
      list: share(shown.list, next.list),
      watched: share(shown.watched, next.watched),
    };
    return this.shown;
  }
}

function share<Item extends { id: string }>(old: Item[], next: Item[]): Item[] {
  if (old === next) return old;
  const byId = new Map(old.map((item) => [item.id, item]));
  const items = next.map((item) => replaceEqualDeep(byId.get(item.id), item));
  return items.length === old.length && items.every((item, at) => item === old[at]) ? old : items;
}
