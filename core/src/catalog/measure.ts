import { z } from 'zod';

export const measureSchema = z.enum(['kg', 'l', 'piece']);
export type Measure = z.infer<typeof measureSchema>;

/** So many kilograms, litres or pieces. */
export const amountSchema = z.object({ value: z.number().positive(), measure: measureSchema });
export type Amount = z.infer<typeof amountSchema>;
