import { daySchema } from '@grocery/core/catalog/day';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { fields } from './columns/fields';
import { Refused } from './refusal';
import { nameSchema, storeSettingsSchema } from './stores/settings';

const dayOption = z.string().refine((day) => daySchema.safeParse(day).success, {
  error: 'write the day as YYYY-MM-DD',
});

export const importOptionsSchema = z
  .object({
    ...storeSettingsSchema.shape,
    store: nameSchema,
    source: nameSchema.transform((name) => name.toLowerCase()),
    validFrom: dayOption,
    validTo: dayOption,
    /** A column's name or number for each field. An empty name means that the file has none. */
    map: z.partialRecord(z.enum(fields), z.string(), `the fields are ${fields.join(', ')}`),
    encoding: z.string().refine((name): boolean => iconv.encodingExists(name), {
      error: 'name an encoding such as windows-1252',
    }),
    /** Whether bare figures are minor units. */
    cents: z.boolean(),
    dryRun: z.boolean(),
    /** Publishes a feed that would be held back as empty or shrunk. */
    confirm: z.boolean(),
  })
  .partial()
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: 'the last day is before the first',
  });
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** Refuses a bad option under the name of its flag. */
export function checkOptions<T>(schema: z.ZodType<T>, given: unknown): T {
  const { data, error } = schema.safeParse(given, { reportInput: true });
  if (!error) return data;
  const faults = error.issues.map(({ path, input, message }) => {
    const flag = String(path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `--${flag}${typeof input === 'string' ? ` "${input}"` : ''}: ${message}.`;
  });
  throw new Refused('bad-option', faults.join(' '));
}
