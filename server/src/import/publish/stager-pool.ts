import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { Piscina } from 'piscina';
import type { Line } from '../files/sheet';
import type { StagedBatch, StagingJob } from './stager';

const maxThreadCount = 3;
const pendingBatchesPerThread = 4;
/** Far above a thread's live data. Under V8's default limit, a heap grows to four times that data. */
const threadHeapLimitMb = 512;

async function* runPool(
  filename: string,
  batches: AsyncIterable<Line[]>,
  job: StagingJob,
): AsyncGenerator<StagedBatch> {
  const threadCount = Math.min(maxThreadCount, availableParallelism());
  const pool = new Piscina<Line[], StagedBatch>({
    filename,
    workerData: job,
    minThreads: threadCount,
    maxThreads: threadCount,
    concurrentTasksPerWorker: pendingBatchesPerThread,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: threadHeapLimitMb },
  });
  try {
    yield* Readable.from(batches).map((lines: Line[]) => pool.run(lines), {
      concurrency: threadCount * pendingBatchesPerThread,
    });
  } finally {
    await pool.destroy();
  }
}

/** Stages `batches` on worker threads, and yields the results in order. */
export async function* stageOnThreads(
  batches: AsyncIterable<Line[]>,
  job: StagingJob,
): AsyncGenerator<StagedBatch> {
  const bundleDirectory = await mkdtemp(join(tmpdir(), 'grocery-stager-'));
  const bundlePath = join(bundleDirectory, 'stager-thread.mjs');
  try {
    // Threads do not inherit the TypeScript loader, and each would need a loader thread of its own.
    await build({
      entryPoints: [fileURLToPath(new URL('./stager-thread.ts', import.meta.url))],
      outfile: bundlePath,
      bundle: true,
      platform: 'node',
      format: 'esm',
    });
    yield* runPool(bundlePath, batches, job);
  } finally {
    await rm(bundleDirectory, { recursive: true });
  }
}
