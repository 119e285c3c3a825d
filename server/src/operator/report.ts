import { formatAmount, type Amount } from '@grocery/core/catalog/measure';
import { formatMoney } from '@grocery/core/catalog/money';
import type { FileReport, ImportReport, SkippedRow, SourceReport } from '../import/report';
import type { StoreSettings } from '../import/stores/settings';

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function sampleLine(
  offer: FileReport['sample'][number],
  { currency, locale }: StoreSettings,
): string {
  const money = (minor: number) => formatMoney(minor, currency, locale);
  const amount = (of: Amount) =>
    of.measure === 'piece' ? counted(of.value, 'piece') : formatAmount(of, locale);
  const parts = [
    offer.name,
    offer.brand,
    offer.size && amount(offer.size),
    offer.price === null
      ? 'no price'
      : money(offer.price) + (offer.pricedPer ? ` per ${amount(offer.pricedPer)}` : ''),
    offer.regularPrice && `was ${money(offer.regularPrice)}`,
    offer.cardPrice && `${money(offer.cardPrice)} with card`,
    offer.promotion?.text,
    offer.barcode,
    offer.validTo ? `${offer.validFrom ?? 'now'} to ${offer.validTo}` : 'shelf price',
  ];
  return `  line ${offer.line}: ${parts.filter(Boolean).join(' | ')}`;
}

function fileLines(file: FileReport, { dryRun, stores }: ImportReport): string[] {
  const columns = Object.entries(file.columns).map(([field, header]) =>
    field === header ? field : `${field}="${header}"`,
  );
  const lines = [`${file.file}: ${counted(file.rows, 'row')}`, `  Columns: ${columns.join(', ')}`];
  if (file.unusedColumns.length > 0) lines.push(`  Not used: ${file.unusedColumns.join(', ')}`);
  for (const offer of dryRun ? file.sample : []) {
    const store = stores.find(({ name }) => name === offer.store);
    if (store) lines.push(sampleLine(offer, store));
  }
  return lines;
}

function sourceLines({ store, source, flyers, endedOn, ...offers }: SourceReport): string[] {
  const counts = `${offers.added} added, ${offers.changed} changed, ${offers.unchanged} unchanged, ${offers.withdrawn} withdrawn`;
  const lines = [`${store} (${source}): ${counts}${flyers ? `, ${counted(flyers, 'flyer')}` : ''}`];
  if (endedOn) {
    lines.push(
      `  All of these ended by ${endedOn}. Shoppers will not see them, but their prices count as history.`,
    );
  }
  return lines;
}

const maxShown = { faults: 200, repeats: 5 };

function skippedLines(skipped: SkippedRow[]): string[] {
  if (skipped.length === 0) return [];
  const repeats = skipped.filter(({ code }) => code === 'repeat');
  const faults = skipped.filter(({ code }) => code !== 'repeat');
  const shown = [...faults.slice(0, maxShown.faults), ...repeats.slice(0, maxShown.repeats)];
  const hidden = skipped.length - shown.length;
  return [
    `${counted(skipped.length, 'row')} skipped${repeats.length > 0 ? ` (${counted(repeats.length, 'repeat')})` : ''}:`,
    ...shown.map(({ file, line, reason }) => `  ${file}, line ${line}: ${reason}`),
    ...(hidden > 0 ? [`  and ${hidden} more, which --skipped FILE or --json lists`] : []),
  ];
}

/** The report for a terminal. A refusal is not part of it. */
export function reportLines(report: ImportReport): string[] {
  const lines = [
    ...report.files.flatMap((file) => fileLines(file, report)),
    ...skippedLines(report.skipped),
  ];
  if (report.refusal) return lines;
  return [
    ...lines,
    ...report.notes,
    ...report.sources.flatMap(sourceLines),
    report.dryRun ? 'This was a dry run: nothing was published.' : 'Published.',
  ];
}
