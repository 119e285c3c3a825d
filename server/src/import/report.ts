import type { Day } from '@grocery/core/catalog/day';
import type { Field } from './columns/fields';
import type { Refusal } from './refusal';
import type { StatedOffer } from './rows/offer';
import type { SkipCode } from './rows/skip';
import type { StoreSettings } from './stores/settings';

export interface SkippedRow {
  file: string;
  /** The line of a text file, the row of a sheet, or the item's number in a JSON list. */
  line: number;
  code: SkipCode;
  reason: string;
}

export interface FileReport {
  file: string;
  rows: number;
  columns: Partial<Record<Field, string>>;
  unusedColumns: string[];
  /** The first few offers, as they were understood. */
  sample: (StatedOffer & { line: number; store: string })[];
}

export interface SourceReport {
  store: string;
  source: string;
  added: number;
  changed: number;
  unchanged: number;
  withdrawn: number;
  flyers: number;
  /** The last day of the source's offers in these files, if it has passed. */
  endedOn: Day | null;
}

export interface ImportReport {
  /** Null if all went well. Otherwise nothing was published. */
  refusal: Refusal | null;
  dryRun: boolean;
  files: FileReport[];
  stores: (StoreSettings & { id: string; name: string; created: boolean })[];
  sources: SourceReport[];
  skipped: SkippedRow[];
  notes: string[];
}

export type OnProgress = (step: string, done: number, total: number) => void;
