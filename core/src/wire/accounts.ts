import { z } from 'zod';
import { mergeReportSchema } from '../shopper/merge';

export const codeDigits = 6;
export const codeLifeMinutes = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const codeSchema = z.string().trim().length(codeDigits).regex(/^\d+$/);

export const accountSchema = z.object({
  userId: z.guid(),
  email: z.string().nullable().describe('Null for an anonymous shopper.'),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema
  .extend({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: z.string().max(35).optional().describe('Sets the language of the mail.'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyReplySchema = sessionSchema.extend({
  merge: mergeReportSchema.nullable().describe('Set where the address already had an account.'),
});
export type VerifyReply = z.infer<typeof verifyReplySchema>;

export const signOutRequestSchema = z.object({
  pushToken: z
    .string()
    .max(500)
    .nullish()
    .describe(
      "This phone's, or null if it has none. Left out, the profile loses whichever it has.",
    ),
});
