import { applyEdit } from './apply';
import type { Edit, RefusalCode } from './edit';
import type { Records } from './records';

/** What the server remembers of one device, so that an edit is safe to send twice or late. */
export interface EditLog {
  /** The runs of edit numbers that are dealt with, the most recent last. */
  done: [first: number, last: number][];
  /** Kept so that a refusal whose reply was lost is told again. */
  refusals: { number: number; code: RefusalCode }[];
}

export const emptyLog: EditLog = { done: [], refusals: [] };

/** Twice a full batch, which is the most that a device can be unsure of. */
const maxRemembered = 200;

/** Applies those edits that the log does not know. A null edit is one that could not be read. */
export function applyBatch(
  before: Records,
  log: EditLog,
  edits: readonly { number: number; edit: Edit | null }[],
): { records: Records; log: EditLog; refusals: EditLog['refusals'] } {
  let records = before;
  let { done } = log;
  const refusals = [...log.refusals];
  for (const { number, edit } of edits) {
    if (done.some(([first, last]) => first <= number && number <= last)) continue;
    const applied = edit ? applyEdit(records, edit) : { records, refusal: 'invalid' as const };
    records = applied.records;
    if (applied.refusal) refusals.push({ number, code: applied.refusal });
    done = withNumber(done, number);
  }
  const sent = new Set(edits.map(({ number }) => number));
  return {
    records,
    log:
      done === log.done
        ? log
        : { done: done.slice(-maxRemembered), refusals: refusals.slice(-maxRemembered) },
    refusals: refusals.filter(({ number }) => sent.has(number)),
  };
}

function withNumber(runs: EditLog['done'], number: number): EditLog['done'] {
  const below = runs.find(([, last]) => last === number - 1);
  const above = runs.find(([first]) => first === number + 1);
  const others = runs.filter((run) => run !== below && run !== above);
  return [...others, [below?.[0] ?? number, above?.[1] ?? number]];
}
