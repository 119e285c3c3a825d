import { addDays, dayIn, type Day } from '../catalog/day';
import type { Offer } from '../catalog/offer';
import type { Store } from '../catalog/store';
import { Memo } from '../memo';
import { columnReader, type Column } from './column';
import { idDigits, type Cells, type Renewals, type StoreCopy, type Validity } from './store-copy';
import { TextColumnReader } from './text-column';

export type IndexedStore = Pick<Store, 'id' | 'locale' | 'currency' | 'timeZone'>;

/** The day to look at: `day`, or else the one that it is `now` at each store. */
export interface When {
  now: Date;
  day?: Day | null;
}

// `dayIn` calls Intl, which costs as much as pricing a cached basket. A day starts on a whole minute.
const dayByMinute = new Memo<string, Day>(100);

/** Neighbouring rows with the same kinds. */
interface Run {
  start: number;
  end: number;
}

/** A store's copy, opened for reading by row. Offers are made on demand. */
export class StoreIndex {
  readonly size: number;
  readonly names: TextColumnReader;
  /** Reads one field of a row, for scans that need no whole offer. */
  readonly cells: { [Field in keyof Cells]: (row: number) => Cells[Field] };
  private runsByKind: Map<string, Run[]> | null = null;

  constructor(
    readonly store: IndexedStore,
    private readonly copy: StoreCopy,
    private lastDays: Renewals = {},
  ) {
    this.size = copy.size;
    this.names = new TextColumnReader(copy.names);
    const columns: Record<string, Column<unknown>> = copy.columns;
    const readers = Object.entries(columns).map(([field, column]) => [field, columnReader(column)]);
    this.cells = Object.fromEntries(readers) as StoreIndex['cells'];
  }

  get renewals(): Renewals {
    return this.lastDays;
  }

  renew(renewals: Renewals): void {
    if (renewals === this.lastDays) return;
    const sourceIds = Object.keys({ ...this.lastDays, ...renewals });
    if (sourceIds.some((id) => renewals[id] !== this.lastDays[id])) this.lastDays = renewals;
  }

  dayOf({ now, day }: When): Day {
    if (day) return day;
    const { timeZone } = this.store;
    const minute = Math.floor(now.getTime() / 60_000);
    return dayByMinute.get(`${timeZone} ${minute}`, () => dayIn(timeZone, now));
  }

  runsOn(row: number, day: Day): boolean {
    const validity = this.cells.validity(row);
    return validity.from <= day && day <= this.lastDayOf(validity);
  }

  /** In order, the rows that have any of these stored kinds. */
  rowsOfKinds(kinds: Iterable<string>): number[] {
    const runsByKind = (this.runsByKind ??= this.findRuns());
    const runs = new Set<Run>();
    for (const kind of kinds) runsByKind.get(kind)?.forEach((run) => runs.add(run));
    const rows: number[] = [];
    for (const { start, end } of [...runs].sort((a, b) => a.start - b.start)) {
      for (let row = start; row < end; row++) rows.push(row);
    }
    return rows;
  }

  /** Any offer of the copy, whether or not it runs today. */
  offer(id: string): Offer | null {
    const row = this.rowOf(id);
    return row === null ? null : this.offerAt(row);
  }

  rowOf(id: string): number | null {
    const { idPrefix, idTails } = this.copy;
    const digits = id.replace(/-/g, '');
    if (digits.length !== idDigits || !digits.startsWith(idPrefix)) return null;
    const tail = digits.slice(idPrefix.length);
    for (let at = idTails.indexOf(tail); at >= 0; at = idTails.indexOf(tail, at + 1)) {
      if (at % tail.length === 0) return at / tail.length;
    }
    return null;
  }

  /** The hex digits of a row's id. */
  digitsAt(row: number): string {
    const { idPrefix, idTails } = this.copy;
    const width = idDigits - idPrefix.length;
    return idPrefix + idTails.slice(row * width, (row + 1) * width);
  }

  offerAt(row: number): Offer {
    const { cells } = this;
    const id = this.digitsAt(row);
    const validity = cells.validity(row);
    return {
      id: `${id.slice(0, 8)}-${id.slice(8, 12)}-${id.slice(12, 16)}-${id.slice(16, 20)}-${id.slice(20)}`,
      storeId: this.store.id,
      flyerId: cells.flyerId(row),
      name: this.names.getText(row),
      brand: cells.brand(row),
      category: cells.category(row),
      themes: cells.themes(row),
      keywords: cells.keywords(row),
      kinds: cells.kinds(row),
      price: cells.price(row),
      regularPrice: cells.regularPrice(row),
      cardPrice: cells.cardPrice(row),
      pricedPer: cells.pricedPer(row),
      size: cells.size(row),
      unit: cells.unit(row),
      unitPrice: cells.unitPrice(row),
      promotion: cells.promotion(row),
      priorLow: cells.priorLow(row),
      barcode: cells.barcode(row),
      imageUrl: cells.imageUrl(row),
      source: cells.source(row),
      validFrom: validity.from,
      validTo: this.lastDayOf(validity),
    };
  }

  private findRuns(): Map<string, Run[]> {
    const runsByKind = new Map<string, Run[]>();
    let start = 0;
    for (const end of this.copy.kindRunEnds) {
      const run = { start, end };
      for (const kind of this.cells.kinds(start)) {
        runsByKind.set(kind, [...(runsByKind.get(kind) ?? []), run]);
      }
      start = end;
    }
    return runsByKind;
  }

  /** A shelf price whose source is gone runs on no day. */
  private lastDayOf(validity: Validity): Day {
    if ('to' in validity) return validity.to;
    return this.lastDays[validity.renewedBy] ?? addDays(validity.from, -1);
  }
}

/** Keeps something worked out from an index's rows for as long as the index lives. */
export function perIndex<Value>(make: (index: StoreIndex) => Value): (index: StoreIndex) => Value {
  const values = new WeakMap<StoreIndex, Value>();
  return (index) => {
    let value = values.get(index);
    if (value === undefined) values.set(index, (value = make(index)));
    return value;
  };
}

/** Like `perIndex`, for what depends on which offers run, and so ends when the index is renewed. */
export function perRenewal<Value>(make: () => Value): (index: StoreIndex) => Value {
  const slotOf = perIndex(({ renewals }) => ({ renewals, value: make() }));
  return (index) => {
    const slot = slotOf(index);
    if (slot.renewals !== index.renewals)
      Object.assign(slot, { renewals: index.renewals, value: make() });
    return slot.value;
  };
}
