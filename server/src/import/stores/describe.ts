import { eq } from 'drizzle-orm';
import { stores } from '../../catalog/tables';
import type { FeedStore } from '../feed/schema';
import { webAddress } from '../pictures/address';
import { openPicture, savePicture } from '../pictures/save';
import type { Session } from '../transaction';

/** Sets a locked store's logo and branches, where they are given. */
export async function describeStore(
  tx: Session,
  storeId: string,
  { logo, branches, folder }: Pick<FeedStore, 'logo' | 'branches' | 'folder'>,
): Promise<void> {
  if (!logo && !branches) return;
  const logoUrl = logo
    ? (webAddress(logo) ??
      (await savePicture(tx, storeId, await openPicture(folder, logo), 'logo')).url)
    : undefined;
  await tx.update(stores).set({ logoUrl, branches }).where(eq(stores.id, storeId));
}
