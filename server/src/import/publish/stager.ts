import { LRUCache } from 'lru-cache';
import { Row, type Layout } from '../columns/table';
import type { Line } from '../files/sheet';
import type { ImportOptions } from '../options';
import { webAddress } from '../pictures/address';
import type { FileReport, SkippedRow } from '../report';
import type { LexiconCache } from '../rows/kinds';
import { readRow, type RowRules } from '../rows/offer';
import { Skip } from '../rows/skip';
import { styleOf } from '../rows/style';
import type { Survey } from '../rows/survey';
import { Sources, type Source } from '../sources';
import type { OpenStore } from '../stores/open';
import { formatStagedRow } from './staged-row';

/** All that is needed to read one table's lines, as plain data that can be sent to a thread. */
export interface StagingJob {
  layout: Layout;
  survey: Pick<Survey, 'marks' | 'orders'>;
  /** By the text of the store column, with the address of each picture file. */
  stores: Map<string, { store: OpenStore; pictures: Map<string, string> }>;
  options: ImportOptions;
  rules: RowRules;
  flyerId: string | null;
  tableNumber: number;
}

export interface StagedBatch {
  rows: number;
  text: string;
  sources: Set<Source>;
  sample: FileReport['sample'];
  skipped: Omit<SkippedRow, 'file'>[];
}

export const sampleSize = 5;

/** A table of several stores lists the same branded products in each of them. */
const lexiconCacheSize = 60_000;

export function createStager(job: StagingJob): (lines: Line[]) => StagedBatch {
  const { layout, options, flyerId, tableNumber } = job;
  const sources = new Sources(options);
  const lexiconCache: LexiconCache | undefined =
    job.stores.size > 1 ? new LRUCache({ max: lexiconCacheSize }) : undefined;
  const readers = new Map(
    [...job.stores].map(([text, { store, pictures }]) => [
      text,
      { store, pictures, style: styleOf(layout, job.survey, store, options.cents) },
    ]),
  );

  function stageRow(row: Row, batch: StagedBatch): void {
    const line = row.line.number;
    const reader = readers.get(row.text('store'));
    if (!reader) {
      batch.skipped.push({ line, code: 'no-store', reason: 'it names no store' });
      return;
    }
    const { store, pictures, style } = reader;
    for (const offer of readRow(row, style, job.rules)) {
      if (offer instanceof Skip) {
        batch.skipped.push({ line, code: offer.code, reason: offer.reason });
        continue;
      }
      if (batch.sample.length < sampleSize)
        batch.sample.push({ ...offer, line, store: store.name });
      const source = sources.of(store, offer.isDated);
      const imageUrl = webAddress(offer.image) ?? pictures.get(offer.image) ?? null;
      batch.sources.add(source);
      batch.text += formatStagedRow(
        offer,
        { source, flyerId, imageUrl, tableNumber, line },
        lexiconCache,
      );
    }
  }

  return (lines) => {
    const batch: StagedBatch = {
      rows: lines.length,
      text: '',
      sources: new Set(),
      sample: [],
      skipped: [],
    };
    for (const line of lines) stageRow(new Row(layout, line), batch);
    return batch;
  };
}
