import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { connect } from '../database/connect';
import { runWatchJob } from './job';
import type { WatchParts } from './parts';
import { watchTasks } from './queue';

/** Above one minute, since the LISTEN connection's only regular traffic is the cron job's NOTIFY. */
const databaseTimeoutMs = 75_000;
const restartDelayMs = 2000;
const clockJobOptions = { jobKey: watchTasks.clock };

function startRunner(parts: WatchParts): Promise<Runner> {
  const { db, monitor } = parts;

  // A task never rejects: the queue would store the error's message, which can quote user data.
  // The next run completes the work.
  const createTask = (cause: keyof typeof watchTasks) => () =>
    runWatchJob(parts, cause).catch((error: unknown) =>
      monitor.report(error, { during: 'watch job' }),
    );

  return run({
    pgPool: db.$client,
    // A scheduled run that is waiting for receipts must not delay an import's pushes.
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a database error while completing a job is an unhandled rejection.
    // With batching, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new Logger(() => (_level, _message, meta) => {
      if (meta?.error) monitor.log.warn({ err: meta.error }, 'job queue');
    }),
    taskList: {
      [watchTasks.import]: createTask('import'),
      [watchTasks.clock]: createTask('clock'),
    },
    parsedCronItems: parseCronItems([
      { task: watchTasks.clock, match: '* * * * *', options: clockJobOptions },
    ]),
  });
}

/** Processes jobs until the runner meets a database error or `shutdown` resolves. */
async function processJobs(parts: WatchParts, shutdown: Promise<unknown>): Promise<void> {
  const runner = await startRunner(parts);
  try {
    await runner.addJob(watchTasks.clock, {}, clockJobOptions);
    // A runner caches the result of its first query even if that failed, and then never gets a job.
    const pollError = once(runner.events, 'worker:getJob:error');
    await Promise.race([runner.promise, pollError, shutdown]);
  } finally {
    // `stop` rejects if the runner has already stopped.
    await runner.stop().catch(() => undefined);
  }
}

/**
 * Runs the watch job at startup, after each import and every minute, and restarts the queue's runner
 * after a database error. Returns a function that stops the worker.
 */
export function startWatchWorker(
  databaseUrl: string,
  services: Omit<WatchParts, 'db' | 'signal'>,
): () => Promise<void> {
  const db = connect(databaseUrl, { timeoutMs: databaseTimeoutMs });
  const controller = new AbortController();
  const { signal } = controller;
  const shutdown = once(signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        await processJobs({ ...services, db, signal }, shutdown);
      } catch (error) {
        services.monitor.log.warn({ err: error }, 'job queue');
      }
      await Promise.race([sleep(restartDelayMs, undefined, { ref: false }), shutdown]);
    }
  }
  const supervisor = superviseRunner();

  return async () => {
    controller.abort();
    await supervisor;
    await db.$client.end();
  };
}
