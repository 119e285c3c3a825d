import type { Clock } from '@grocery/core/catalog/day';
import type { Database } from '../database/connect';
import type { Monitor } from '../monitoring/monitor';
import type { PushSender } from '../push/sender';

/** What every step of the watch job is handed. */
export interface WatchParts {
  db: Database;
  clock: Clock;
  pushSender: PushSender;
  monitor: Monitor;
  /** Ends a run after the step that it is in. The next run carries on from there. */
  signal?: AbortSignal;
}
