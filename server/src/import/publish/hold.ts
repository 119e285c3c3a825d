import { Refused } from '../refusal';
import type { ImportReport, SourceReport } from '../report';

/** A small feed may halve in the ordinary course of things. */
const minLoss = 20;

export function holdIfShrunk(sources: SourceReport[]): void {
  const reasons = sources.flatMap(({ store, source, added, changed, unchanged, withdrawn }) => {
    const before = changed + unchanged + withdrawn;
    const after = changed + unchanged + added;
    const hasShrunk = after < before / 2 && before - after >= minLoss;
    return hasShrunk ? [`${store} (${source}) would shrink from ${before} offers to ${after}`] : [];
  });
  if (reasons.length === 0) return;
  throw new Refused(
    'shrunk',
    `Held back: ${reasons.join('; ')}. If that is right, add --confirm. If this is a separate feed, name it with --source.`,
  );
}

export function heldAsEmpty({ skipped }: ImportReport): Refused {
  const [first] = skipped;
  return new Refused(
    'empty',
    first
      ? `Held back: every row was skipped. ${first.file}, line ${first.line}: ${first.reason}.`
      : "Held back: the feed is empty, or has no list of offers. To withdraw all of a source's offers, give --store, --source and --confirm.",
  );
}
