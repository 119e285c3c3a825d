import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { fields } from '../columns/fields';
import { headerOf } from '../columns/table';
import type { SurveyedTable } from '../delivery';
import type { PlacedFlyers } from '../feed/flyers';
import { saveOfferPictures } from '../pictures/offers';
import type { FileReport } from '../report';
import { refuseIfLikeCents } from '../rows/style';
import type { Run } from '../run';
import type { Sources } from '../sources';
import type { OpenStores } from '../stores/open';
import { fileColumns, stagingColumns } from './staged-row';
import { createStager, sampleSize, type StagedBatch, type StagingJob } from './stager';

interface Targets {
  stores: OpenStores;
  sources: Sources;
  flyers: PlacedFlyers;
}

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

async function prepareJob(
  run: Run,
  surveyed: SurveyedTable,
  targets: Targets,
): Promise<StagingJob> {
  const { table, survey, flyer, folder } = surveyed;
  const { options } = run;
  const stores: StagingJob['stores'] = new Map();
  for (const [text, { name, clues }] of surveyed.stores) {
    const store = targets.stores.get(name.toLowerCase());
    if (!store) continue;
    if (options.cents === undefined) refuseIfLikeCents(table, survey, store.currency);
    stores.set(text, {
      store,
      pictures: await saveOfferPictures(run, store.id, folder, clues.picturePaths),
    });
  }
  const { header, columns, mapping, width } = table;
  const fallback = { validFrom: flyer?.valid_from, validTo: flyer?.valid_to };
  return {
    layout: { header, columns, mapping, width },
    survey: { marks: survey.marks, orders: survey.orders },
    stores,
    options,
    rules: { override: options, fallback, needsPrice: !flyer },
    flyerId: (flyer && targets.flyers.get(flyer)?.id) ?? null,
    tableNumber: run.report.files.length,
  };
}

/** Each thread builds its own lexicon, which costs as much as reading a small table. */
const minRowCountForThreads = 50_000;

async function* stageTable(
  { table, survey }: SurveyedTable,
  job: StagingJob,
): AsyncGenerator<StagedBatch> {
  if (survey.rows < minRowCountForThreads) {
    const stage = createStager(job);
    // The file is in memory, so nothing else would give the socket its turn.
    for await (const lines of table.lines()) yield await setImmediate(stage(lines));
    return;
  }
  const { stageOnThreads } = await import('./stager-pool');
  yield* stageOnThreads(table.lines(), job);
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
  async function* copyText(surveyed: SurveyedTable, job: StagingJob) {
    const report = fileReport(surveyed);
    const reading = { encoding: surveyed.encoding, mapping: job.layout.mapping };
    run.report.files.push(report);
    for await (const batch of stageTable(surveyed, job)) {
      report.sample.push(...batch.sample.slice(0, sampleSize - report.sample.length));
      for (const row of batch.skipped) run.report.skipped.push({ file: report.file, ...row });
      for (const source of batch.sources) targets.sources.add(source).reading = reading;
      run.onProgress('Reading offers', (done += batch.rows), total);
      if (batch.text) yield batch.text;
    }
  }

  for (const surveyed of tables) {
    const job = await prepareJob(run, surveyed, targets);
    await pipeline(copyText(surveyed, job), client.query(copyFrom('copy incoming from stdin')));
  }
  await client.query(
    'analyze incoming (id, store_id, source_id, product_id, valid_from, valid_to)',
  );
}
