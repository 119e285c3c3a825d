import { pictureCacheName } from './picture-cache-name';

export async function forgetPictures(): Promise<void> {
  // Plain http has no service worker, and no caches.
  if ('caches' in window) await caches.delete(pictureCacheName);
}
