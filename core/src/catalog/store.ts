import { z } from 'zod';

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

export const storeSchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    locale: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    branches: z.array(placeSchema),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

const earthRadiusKm = 6371;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

function greatCircleKm(from: Place, to: Place): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusKm * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** How far the nearest branch is, or null for a store with none. */
export function distanceKm(store: Pick<Store, 'branches'>, from: Place): number | null {
  if (store.branches.length === 0) return null;
  return store.branches.reduce((km, branch) => Math.min(km, greatCircleKm(from, branch)), Infinity);
}
