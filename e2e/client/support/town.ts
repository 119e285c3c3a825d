import { aPicture, publishFeed } from '../../../server/test/support/offers';

const week = { valid_from: '2027-03-08', valid_to: '2027-03-14' };

export const aFlyer = (title) => ({
  title,
  ...week,
  offers: [
    { id: 'tea', name: 'Green Tea 40 bags', price: 1.5 },
    { id: 'coffee', name: 'Ground Coffee 500 g', price: 3.49, regular_price: 4.99 },
  ],
  pages: [{ image: 'page.svg', hotspots: [{ offer: 'coffee', x: 0, y: 0, w: 0.5, h: 0.5 }] }],
});

export const corner = {
  name: 'Corner Market',
  offers: [
    { name: 'Whole Milk 1 l', brand: 'Hill & Dale', price: 1.09 },
    { name: 'Organic Milk 1 l', price: 1.49, card_price: 0.99 },
    { name: 'Salted Butter 250 g', price: 1.99 },
  ],
  flyers: [aFlyer('This week')],
};
const harbour = {
  name: 'Harbour Foods',
  offers: [
    { name: 'Semi Skimmed Milk 2 l', price: 1.79 },
    { name: 'White Bread 800 g', price: 0.95 },
  ],
};
const uptown = { name: 'Uptown Grocer', offers: [{ name: 'Jersey Milk 1 l', price: 2.1 }] };

/** Imports three small stores, or those given, at the time of the server's clock. */
export const publishTown = (server, stores = [corner, harbour, uptown]) =>
  publishFeed(server.db, stores, { 'page.svg': aPicture() }, { now: server.clock() });
