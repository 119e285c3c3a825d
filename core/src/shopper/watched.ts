import type { WatchedItem } from './records';

/** A watched item remembers so many offers as news. */
export const maxNews = 50;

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

/** The unseen offers that have not ended. */
export function newOfferIds(item: WatchedItem, now: Date): string[] {
  const instant = now.toISOString();
  return unseenOfferIds({
    ...item,
    news: item.news.filter(({ endsAt }) => !endsAt || endsAt > instant),
  });
}
