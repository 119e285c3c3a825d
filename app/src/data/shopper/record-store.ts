import { applyEdit } from '@grocery/core/shopper/apply';
import { editSchema, editsToRecreate, type Edit } from '@grocery/core/shopper/edit';
import { noRecords, type Records } from '@grocery/core/shopper/records';
import { Observable } from '../observable';
import { emptyDocument, type Refusal, type ShopperDocument } from './document';
import type { DocumentFile } from './document-file';
import { enqueue, named, refusalOf, type NamedEdit } from './outbox';
import { View } from './view';

/** What screens read and edit: the confirmed records with the outbox applied over them. */
export class RecordStore {
  readonly records = new Observable<Records>(noRecords);
  readonly unsentCount = new Observable(0);
  /** Shown already, and on their way to storage. */
  private unsaved: NamedEdit[] = [];
  private readonly view = new View();

  /**
   * Each launch leaps ahead in its edit numbers by chance. Otherwise a phone restored from a
   * backup would use numbers again, and the server would skip those edits as done.
   */
  private leap: number;

  constructor(
    private readonly file: DocumentFile,
    newId: () => string,
  ) {
    this.leap = parseInt(newId().slice(0, 8), 16);
    file.document.subscribe(() => this.show());
  }

  /** Shows the edits at once and queues them. Those that a rule refuses come back instead. */
  edit(edits: readonly Edit[]): Refusal[] {
    const refusals: Refusal[] = [];
    let records = this.records.get();
    for (const wanted of edits) {
      // By way of JSON, so that the edit shown now is the one that storage and the server get.
      const { data: edit } = editSchema.safeParse(JSON.parse(JSON.stringify(wanted)));
      const entry = named(records, edit ?? wanted);
      const applied = edit ? applyEdit(records, edit) : { records, refusal: 'invalid' as const };
      if (applied.refusal) {
        refusals.push(refusalOf(entry, applied.refusal));
      } else {
        this.unsaved.push(entry);
        records = applied.records;
      }
    }
    this.show();
    void this.save();
    return refusals;
  }

  isSaved(): boolean {
    return this.unsaved.length === 0;
  }

  /** Writes what is not yet in storage. After a failure the edits stay, for the next call. */
  async save(): Promise<boolean> {
    if (this.isSaved()) return true;
    let count = 0;
    return this.file.change(
      (document) => {
        count = this.unsaved.length;
        return enqueue(document, this.unsaved, this.leap);
      },
      () => {
        this.unsaved.splice(0, count);
        this.leap = 0;
      },
    );
  }

  /** Makes the records of an ended session the first edits of the next account. */
  carryOver(): Promise<boolean> {
    return this.file.change((document) => {
      if (!document.expired) return document;
      const { deviceId, lastNumber, pushToken } = document;
      const records = new View().of(document.confirmed, document.outbox);
      const { storeIds, cardStoreIds, locale } = records.profile;
      const changes = { storeIds, cardStoreIds, locale, ...(pushToken && { pushToken }) };
      const edits: Edit[] = [{ type: 'profile', changes }, ...editsToRecreate(records)];
      const fresh: ShopperDocument = { ...emptyDocument(deviceId), lastNumber };
      return enqueue(
        fresh,
        edits.map((edit) => named(records, editSchema.parse(edit))),
      );
    });
  }

  wipe(): Promise<boolean> {
    return this.file.wipe(() => (this.unsaved = []));
  }

  private show() {
    const { confirmed, outbox } = this.file.document.get();
    this.records.set(this.view.of(confirmed, [...outbox, ...this.unsaved]));
    this.unsentCount.set(outbox.length + this.unsaved.length);
  }
}
