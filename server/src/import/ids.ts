import { hash } from 'node:crypto';

export function digest(text: string): string {
  return hash('sha256', text);
}

/** A version 8 uuid. The head keeps a store's rows together in an index. */
function uuidOf(hex: string, head = hex): string {
  return `${head.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export function newStoreId(name: string): string {
  return uuidOf(digest(`store\n${name.toLowerCase()}`));
}

/** The id of something in a store, from what tells it apart there. It starts as the store's does. */
export function idIn(
  storeId: string,
  type: 'source' | 'offer' | 'product' | 'flyer' | 'page',
  identity: string,
): string {
  return uuidOf(digest(`${storeId}\n${type}\n${identity}`), storeId);
}
