import { Logger, parseCronItems, run } from 'graphile-worker';
import { connect } from '../database/connect';
import { runWatchJob } from './job';
import type { WatchParts } from './parts';
import { watchTasks } from './queue';

/** Runs the watch job after each import, at start and every minute. Gives a function that stops it. */
export async function startWatchWorker(
  databaseUrl: string,
  parts: Omit<WatchParts, 'db' | 'signal'>,
): Promise<() => Promise<void>> {
  const { monitor } = parts;
  const db = connect(databaseUrl);
  const stopping = new AbortController();

  // The next run finishes the work. The queue would keep the error's message, which can hold a shopper's words.
  const task = (cause: keyof typeof watchTasks) => () =>
    runWatchJob({ ...parts, db, signal: stopping.signal }, cause).catch((error: unknown) =>
      monitor.report(error, { during: 'watch job' }),
    );
  const options = { jobKey: watchTasks.clock };

  const runner = await run({
    pgPool: db.$client,
    // So that a run by the clock that waits for receipts holds up no import's pushes.
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (_level, _message, meta) => {
      if (meta?.error) monitor.log.warn({ err: meta.error }, 'job queue');
    }),
    taskList: { [watchTasks.import]: task('import'), [watchTasks.clock]: task('clock') },
    parsedCronItems: parseCronItems([{ task: watchTasks.clock, match: '* * * * *', options }]),
  });
  await runner.addJob(watchTasks.clock, {}, options);

  return async () => {
    stopping.abort();
    await runner.stop();
    await db.$client.end();
  };
}
