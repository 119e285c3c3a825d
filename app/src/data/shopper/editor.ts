import { editsToRecreate, type Edit } from '@grocery/core/shopper/edit';
import type { Collection, Records } from '@grocery/core/shopper/records';
import type { Services } from '../../services';
import type { Refusal } from './document';
import type { RecordStore } from './record-store';

/** Puts back what was removed. A rule may refuse that, if she has added things since. */
export type Undo = () => Refusal[];

export interface AddedMany {
  added: number;
  refusals: Refusal[];
}

/** What the actions on the basket, the list and the watched items have in common. */
export class Editor {
  constructor(
    private readonly store: RecordStore,
    private readonly services: Pick<Services, 'clock' | 'newId'>,
  ) {}

  get records(): Records {
    return this.store.records.get();
  }

  newId(): string {
    return this.services.newId();
  }

  /** Later than every record there is, so that a new one comes last even if the clock is behind. */
  addedAt(name: 'list' | 'watched', offsetMs = 0): string {
    const last = this.records[name].at(-1);
    const earliestMs = last ? Date.parse(last.addedAt) + 1 : 0;
    return new Date(Math.max(this.services.clock().getTime(), earliestMs) + offsetMs).toISOString();
  }

  one(edit: Edit): Refusal | null {
    return this.store.edit([edit])[0] ?? null;
  }

  many(edits: Edit[]): AddedMany {
    const refusals = this.store.edit(edits);
    return { added: edits.length - refusals.length, refusals };
  }

  remove(name: Collection, ids: string[]): Undo {
    const removed = this.records[name].filter(({ id }) => ids.includes(id));
    this.store.edit(removed.map(({ id }) => ({ type: 'remove', in: name, id })));
    return () => this.store.edit(editsToRecreate({ [name]: removed }));
  }
}
