import { z } from 'zod';

/** The body of every 4xx and 5xx. `code` is open, so that an older phone can read a newer server. */
export const problemSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('For developers. The app words each code itself.'),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;
