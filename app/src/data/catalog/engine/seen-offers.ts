import type { Offer } from '@grocery/core/catalog/offer';

const maxOffers = 5000;

/** The offers that lists have lately shown, so that one opens with no wait. */
export class SeenOffers {
  private readonly offers = new Map<string, Offer>();

  get(id: string): Offer | undefined {
    return this.offers.get(id);
  }

  add(offers: readonly Offer[]): void {
    for (const offer of offers) {
      this.offers.delete(offer.id);
      this.offers.set(offer.id, offer);
    }
    for (const id of this.offers.keys()) {
      if (this.offers.size <= maxOffers) return;
      this.offers.delete(id);
    }
  }
}
