import type { WatchedItem } from './records';

/** The offers that are news since she last looked. */
export function unseenOfferIds({ news, seenAt }: WatchedItem): string[] {
  return news.filter(({ at }) => seenAt === null || at > seenAt).map(({ offerId }) => offerId);
}

/** The server's time of the latest news. The phone's own clock may be wrong. */
export function latestNewsAt({ news }: WatchedItem): string | null {
  return news.reduce<string | null>(
    (latest, { at }) => (latest && latest > at ? latest : at),
    null,
  );
}
