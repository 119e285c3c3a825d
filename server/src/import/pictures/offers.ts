import { orRefusal, Refused } from '../refusal';
import type { Run } from '../run';
import { openPicture, savePicture } from './save';

/** The address of each picture file that offers name. An offer can do without one that is faulty. */
export async function saveOfferPictures(
  { tx, report, onProgress }: Run,
  storeId: string,
  folder: string,
  paths: ReadonlySet<string>,
): Promise<Map<string, string>> {
  const urls = new Map<string, string>();
  let firstFault: string | undefined;
  for (const [done, path] of [...paths].entries()) {
    onProgress('Resizing pictures', done, paths.size);
    const saved = await orRefusal(
      openPicture(folder, path).then((original) => savePicture(tx, storeId, original, 'product')),
    );
    if (saved instanceof Refused) firstFault ??= saved.message;
    else urls.set(path, saved.url);
  }
  if (firstFault) report.notes.push(`Pictures left out: ${paths.size - urls.size}. ${firstFault}`);
  return urls;
}
