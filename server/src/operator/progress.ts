import { Presets, SingleBar } from 'cli-progress';
import type { OnProgress } from '../import/report';

/** Shows a bar on a terminal while the work runs, and nothing in a log. */
export async function withProgress<T>(work: (onProgress: OnProgress) => Promise<T>): Promise<T> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  bar.start(1, 0, { step: '' });
  try {
    return await work((step, done, total) => {
      bar.setTotal(total);
      bar.update(done, { step });
    });
  } finally {
    bar.stop();
  }
}
