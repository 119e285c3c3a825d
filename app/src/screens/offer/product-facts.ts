import { normaliseBarcode } from '@grocery/core/catalog/barcode';
import { z } from 'zod';

export const grades = ['a', 'b', 'c', 'd', 'e'] as const;
export type Grade = (typeof grades)[number];

const factsSchema = z.object({
  productName: z.string(),
  nutriscoreGrade: z.string().toLowerCase().pipe(z.enum(grades)).optional().catch(undefined),
  /** The name of a file in assets/products. */
  imageFront: z.string().nullish(),
});

type ProductFacts = z.infer<typeof factsSchema> & { credit: string | null };

/** Reads a file such as assets/products.json, whose keys may be written with any leading zeros. */
export function productFactsIn(
  file: Record<string, unknown>,
  barcode: string,
): ProductFacts | null {
  const code = normaliseBarcode(barcode);
  if (!code) return null;
  const lastDigits = code.slice(-2);
  const key =
    code in file
      ? code
      : Object.keys(file).find(
          (each) => each.endsWith(lastDigits) && normaliseBarcode(each) === code,
        );
  const facts = factsSchema.safeParse(key && file[key]).data;
  return facts ? { ...facts, credit: typeof file.credit === 'string' ? file.credit : null } : null;
}
