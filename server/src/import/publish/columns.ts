import { sql, type SQL } from 'drizzle-orm';
import { fileColumns } from './staged-row';

/** The columns in which a published offer may keep its value against the file's. */
export const carriedColumns = ['product_id', 'flyer_id', 'valid_from'];

export const statedColumns = fileColumns.filter((name) => !carriedColumns.includes(name));

export const allColumns = [
  ...fileColumns,
  ...['prior_low', 'revision', 'changed_revision', 'changed_at', 'previous_price'],
];

export function columnList(names: readonly string[], table?: string): SQL {
  return sql.raw(names.map((name) => (table ? `${table}.${name}` : name)).join(', '));
}
