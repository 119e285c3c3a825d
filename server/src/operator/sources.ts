import type { Clock } from '@grocery/core/catalog/day';
import { Command } from 'commander';
import { sourceAges, type SourceAge } from '../import/source-ages';
import { withDatabase } from './environment';
import { counted } from './report';

const states: Record<SourceAge['state'], string> = {
  ok: 'ok',
  late: 'LATE: no import for over a week',
  frozen: 'FROZEN: its imports bring nothing new',
  ended: 'ENDED: shoppers see nothing of it',
  deactivated: 'deactivated',
};

const ago = (days: number) => (days <= 0 ? 'today' : `${counted(days, 'day')} ago`);

function table(ages: SourceAge[]): string {
  if (ages.length === 0) return 'Nothing has been imported yet.';
  const header = ['Store', 'Source', 'Offers', 'Imported', 'Changed', 'Runs until', 'State'];
  const rows = ages.map((age) => [
    age.store,
    age.source,
    String(age.offers),
    ago(age.importedDaysAgo),
    ago(age.changedDaysAgo),
    age.lastDay ?? '',
    states[age.state],
  ]);
  const widths = header.map((name, at) =>
    Math.max(name.length, ...rows.map((row) => row[at]?.length ?? 0)),
  );
  return [header, ...rows]
    .map((row) =>
      row
        .map((cell, at) => cell.padEnd(widths[at] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export function sourcesCommand(clock: Clock): Command {
  return new Command('sources')
    .description("list every store's sources with their age")
    .option('--json', 'print the list as JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const ages = await withDatabase((db) => sourceAges(db, clock()));
      console.log(json ? JSON.stringify(ages) : table(ages));
    });
}
