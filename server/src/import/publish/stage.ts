import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { fields } from '../columns/fields';
import { headerOf, type Row } from '../columns/table';
import type { SurveyedTable } from '../delivery';
import type { PlacedFlyers } from '../feed/flyers';
import { webAddress } from '../pictures/address';
import { saveOfferPictures } from '../pictures/offers';
import type { FileReport } from '../report';
import { readRow } from '../rows/offer';
import { Skip } from '../rows/skip';
import { styleOf, type RowStyle } from '../rows/style';
import type { Run } from '../run';
import type { Sources } from '../sources';
import type { OpenStores } from '../stores/open';
import { fileColumns, stagedRow, stagingColumns } from './staged-row';

interface Targets {
  stores: OpenStores;
  sources: Sources;
  flyers: PlacedFlyers;
}

const sampleSize = 5;
const noStore = new Skip('no-store', 'it names no store');

function fileReport({ table, survey }: SurveyedTable): FileReport {
  const used = new Set(Object.values(table.columns));
  const found = fields.filter((field) => field in table.columns);
  return {
    file: table.name,
    rows: survey.rows,
    columns: Object.fromEntries(found.map((field) => [field, headerOf(table, field)])),
    unusedColumns: table.header.filter((name, place) => name && !used.has(place)),
    sample: [],
  };
}

/** Gives the function that turns one of a table's rows into staged text, or reports it as skipped. */
async function prepare(run: Run, surveyed: SurveyedTable, targets: Targets) {
  const { table, survey, flyer, folder, encoding } = surveyed;
  const readers = new Map<string, { style: RowStyle; pictures: Map<string, string> }>();
  for (const [text, { name, clues }] of surveyed.stores) {
    const store = targets.stores.get(name.toLowerCase());
    if (!store) continue;
    const pictures = await saveOfferPictures(run, store.id, folder, clues.picturePaths);
    readers.set(text, { style: styleOf(table, survey, store), pictures });
  }

  const report = fileReport(surveyed);
  const tableNumber = run.report.files.push(report) - 1;
  const reading = { encoding, mapping: table.mapping };
  const flyerId = (flyer && targets.flyers.get(flyer)?.id) ?? null;
  const rules = {
    override: run.options,
    fallback: { validFrom: flyer?.valid_from, validTo: flyer?.valid_to },
    needsPrice: !flyer,
  };

  function skip(line: number, { code, reason }: Skip): string {
    run.report.skipped.push({ file: table.name, line, code, reason });
    return '';
  }

  return (row: Row): string => {
    const line = row.line.number;
    const reader = readers.get(row.text('store'));
    if (!reader) return skip(line, noStore);
    const { store } = reader.style;
    const staged = readRow(row, reader.style, rules).map((offer) => {
      if (offer instanceof Skip) return skip(line, offer);
      if (report.sample.length < sampleSize)
        report.sample.push({ ...offer, line, store: store.name });
      const source = targets.sources.of(store, offer.validTo !== null);
      source.reading = reading;
      const imageUrl = webAddress(offer.image) ?? reader.pictures.get(offer.image) ?? null;
      return stagedRow(offer, { source, flyerId, imageUrl, tableNumber, line });
    });
    return staged.join('');
  };
}

/** Streams every row into the temporary table `incoming`. */
export async function stageOffers(
  run: Run,
  tables: SurveyedTable[],
  targets: Targets,
): Promise<void> {
  const client = run.tx.$client;
  await client.query(`
    set local work_mem = '128MB';
    set local jit = off;
    create temporary table incoming on commit drop as
    select ${fileColumns.join()}, ${stagingColumns} from offers with no data`);

  const total = tables.reduce((sum, { survey }) => sum + survey.rows, 0);
  let done = 0;
  for (const surveyed of tables) {
    const toText = await prepare(run, surveyed, targets);
    await pipeline(
      async function* () {
        for await (const rows of surveyed.table.rows()) {
          const text = rows.map(toText).join('');
          if (text) yield text;
          run.onProgress('Reading offers', (done += rows.length), total);
          // The file is in memory, so nothing else would give the socket its turn.
          await setImmediate();
        }
      },
      client.query(copyFrom('copy incoming from stdin')),
    );
  }
  await client.query(
    'analyze incoming (id, store_id, source_id, product_id, valid_from, valid_to)',
  );
}
