import { z } from 'zod';

/** Whole minor units: 199 is 1.99. The top is what a PostgreSQL integer holds. */
export const moneySchema = z.int().min(0).max(2_147_483_647);
export type Money = z.infer<typeof moneySchema>;
