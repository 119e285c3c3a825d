import type { ImportOptions } from './options';
import type { ImportReport, OnProgress } from './report';
import type { Session } from './transaction';

/** What every step of one import shares. */
export interface Run {
  tx: Session;
  options: ImportOptions;
  now: Date;
  report: ImportReport;
  onProgress: OnProgress;
}
