import { writeFile } from 'node:fs/promises';
import type { Clock } from '@grocery/core/catalog/day';
import { Command, InvalidArgumentError } from 'commander';
import Papa from 'papaparse';
import { importFiles } from '../import/import-files';
import type { ImportOptions } from '../import/options';
import type { SkippedRow } from '../import/report';
import { fromCallersFolder, withDatabase } from './environment';
import { withProgress } from './progress';
import { reportLines } from './report';

type Flags = ImportOptions & { skipped?: string; json?: boolean };

function addMapping(pair: string, earlier: Record<string, string> = {}): Record<string, string> {
  const [, field, column] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
  if (!field || column === undefined) throw new InvalidArgumentError('Write FIELD=COLUMN.');
  return { ...earlier, [field.trim().toLowerCase().replaceAll('-', '_')]: column.trim() };
}

/** Excel needs the byte-order mark to read a CSV file as UTF-8. */
function writeSkippedRows(path: string, data: SkippedRow[]): Promise<void> {
  const fields = ['file', 'line', 'code', 'reason'];
  const csv = Papa.unparse({ fields, data }, { escapeFormulae: true })
    // In locales whose list separator is a semicolon, a spreadsheet starts a cell after each one.
    .replace(/;(?=[ "]*[=+@-])/g, ";'");
  return writeFile(path, `${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
}

export function importCommand(clock: Clock): Command {
  return new Command('import')
    .description(
      "publish retailers' files: CSV, TSV, XLSX, JSON, JSON Lines, XML, a feed, or a flyer's pages",
    )
    .argument('<file...>')
    .option('--store <name>', 'the store, where the file has no store column')
    .option('--locale <locale>', 'for a new store, such as en-GB')
    .option('--currency <code>', 'for a new store, such as GBP')
    .option('--time-zone <zone>', 'for a new store, such as Europe/London')
    .option(
      '--source <name>',
      'the feed that this is the newest copy of (default: "flyer" or "shelf")',
    )
    .option('--valid-from <day>', "the first day, in place of the file's")
    .option('--valid-to <day>', "the last day, in place of the file's")
    .option('--map <field=column>', 'the column that holds a field; repeatable', addMapping)
    .option('--encoding <name>', 'for text that is not UTF-8, such as windows-1252')
    .option('--cents', 'read 199 as 1.99')
    .option('--no-cents', 'read 199 as 199.00, even where most prices look like that')
    .option('--dry-run', 'show what would happen, and publish nothing')
    .option('--confirm', 'publish a feed that is empty or has shrunk sharply')
    .option('--skipped <file>', 'write every skipped row to a CSV file', fromCallersFolder)
    .option('--json', 'print the report as JSON')
    .action(async (files: string[], { skipped, json, ...options }: Flags) => {
      const paths = files.map(fromCallersFolder);
      if (skipped && paths.includes(skipped)) throw new Error('--skipped names a file to import.');
      // A path that cannot be written must stop the command before it publishes.
      if (skipped) await writeSkippedRows(skipped, []);
      const report = await withDatabase((db) =>
        withProgress((onProgress) => importFiles(db, paths, options, clock, onProgress)),
      );
      if (skipped) await writeSkippedRows(skipped, report.skipped);
      const text = json ? JSON.stringify(report) : reportLines(report).join('\n');
      if (text) console.log(text);
      if (report.refusal) throw new Error(`${report.refusal.message} Nothing was published.`);
    });
}
