import { z } from 'zod';
import { findTwin, replace, withTwins } from './apply';
import { nextPosition } from './basket';
import { limits, type Collection, type RecordOf, type Records } from './records';
import { joinStores, nameOf, rules } from './rules';

const names = z.array(z.string());

export const mergeReportSchema = z.object({
  added: z.int().describe('Records that the account did not have.'),
  joined: z.int().describe('Records that it had already.'),
  leftOut: z
    .object({ basket: names, list: names, watched: names })
    .describe('The names of the records that did not fit under a limit.'),
});
export type MergeReport = z.infer<typeof mergeReportSchema>;

/** Brings an anonymous shopper's records into the account that she signed in to. */
export function mergeRecords(from: Records, into: Records, newId: () => string) {
  const report: MergeReport = {
    added: 0,
    joined: 0,
    leftOut: { basket: [], list: [], watched: [] },
  };
  let records: Records = {
    ...into,
    profile: {
      storeIds: joinStores(into.profile.storeIds, from.profile.storeIds),
      cardStoreIds: joinStores(into.profile.cardStoreIds, from.profile.cardStoreIds),
      locale: into.profile.locale ?? from.profile.locale,
      // Pushes go to the phone in her hand.
      pushToken: from.profile.pushToken ?? into.profile.pushToken,
    },
  };

  function bring<Name extends Collection>(name: Name, record: RecordOf[Name]) {
    const kept = findTwin(records, name, record);
    if (kept) {
      const joined = withTwins(rules[name].join(kept, record), [...record.twinIds, record.id]);
      records = replace(records, name, kept, joined);
      report.joined++;
    } else if (records[name].length < limits[name]) {
      const taken = records[name].some(({ id }) => id === record.id);
      records = replace(records, name, undefined, taken ? { ...record, id: newId() } : record);
      report.added++;
    } else {
      report.leftOut[name].push(nameOf(record));
    }
  }

  for (const item of from.basket) {
    bring('basket', { ...item, position: nextPosition(records.basket) });
  }
  // Where room is short, it goes to what is still to be bought.
  for (const entry of from.list) if (!entry.bought) bring('list', entry);
  for (const entry of from.list) if (entry.bought) bring('list', entry);
  for (const item of from.watched) bring('watched', item);
  return { records, report };
}
