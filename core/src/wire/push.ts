import { z } from 'zod';

/** The Android channel that the app creates and the server sends to. */
export const pushChannelId = 'watched-items';

export const pushDataSchema = z.object({ offerId: z.guid() });
export type PushData = z.infer<typeof pushDataSchema>;
