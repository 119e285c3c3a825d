import { z } from 'zod';
import { daySchema } from './day';

const fraction = z.number().min(0).max(1);

const hotspotSchema = z.object({
  offerId: z.guid(),
  x: fraction,
  y: fraction,
  w: fraction,
  h: fraction,
});
export type Hotspot = z.infer<typeof hotspotSchema>;

const flyerPageSchema = z.object({
  id: z.guid(),
  index: z.int(),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  widthPx: z.int(),
  heightPx: z.int(),
  hotspots: z.array(hotspotSchema),
});
export type FlyerPage = z.infer<typeof flyerPageSchema>;

export const flyerSchema = z
  .object({
    id: z.guid(),
    storeId: z.guid(),
    title: z.string().nullable(),
    validFrom: daySchema,
    validTo: daySchema,
    pages: z.array(flyerPageSchema),
  })
  .meta({ id: 'Flyer' });
export type Flyer = z.infer<typeof flyerSchema>;
