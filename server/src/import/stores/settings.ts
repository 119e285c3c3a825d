import { z } from 'zod';
import { isCurrency } from '../cells/currency';
import { tidy } from '../cells/text';

export const nameSchema = z
  .string()
  .overwrite(tidy)
  .min(1, 'it is empty')
  .max(100, 'it is over 100 characters');

/** Text in the spelling that `Intl` gives it, which throws at what it does not know. */
function knownToIntl(spell: (text: string) => string | undefined, advice: string) {
  return z.string().transform((text, context) => {
    try {
      const spelled = spell(text.trim());
      if (spelled) return spelled;
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
    }
    context.addIssue({ code: 'custom', message: advice, input: text });
    return text;
  });
}

export const storeSettingsSchema = z.object({
  locale: knownToIntl(
    (text) => Intl.NumberFormat.supportedLocalesOf(text.replace('_', '-'))[0],
    'name a locale such as en-GB or de-AT',
  ),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isCurrency, 'name a currency such as GBP or EUR'),
  timeZone: knownToIntl((timeZone) => {
    const known = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return known.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
  }, 'name a time zone such as Europe/London'),
});
export type StoreSettings = z.infer<typeof storeSettingsSchema>;
