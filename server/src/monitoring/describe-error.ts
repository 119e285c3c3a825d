export interface ErrorDescription {
  type: string;
  /** Such as PostgreSQL's `57P01` or Node's `ECONNRESET`. */
  code?: string;
  frames: string[];
  cause?: ErrorDescription;
}

/**
 * What may be logged or reported of an error. Its message may not: those of the database, the mail
 * server and the JSON parser all quote what the shopper sent.
 */
export function describeError(error: unknown, depth = 3): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  const messageLines = error.message.split('\n').length;
  const lines = error.stack?.split('\n').slice(messageLines) ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    frames: lines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause && depth > 0 ? describeError(error.cause, depth - 1) : undefined,
  };
}
