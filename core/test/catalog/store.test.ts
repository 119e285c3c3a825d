import { expect, test } from 'vitest';
import { distanceKm } from '../../src/catalog/store';

const london = { lat: 51.5074, lng: -0.1278 };
const paris = { lat: 48.8566, lng: 2.3522 };
const berlin = { lat: 52.52, lng: 13.405 };

test("a store's distance is that of its nearest branch", () => {
  expect(distanceKm({ branches: [berlin, paris] }, london)).toBeCloseTo(343.6, 0);
});

test('a store with no branch has no distance', () => {
  expect(distanceKm({ branches: [] }, london)).toBeNull();
});
