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
