import { messageOf, Refused } from '../import/refusal';

/** One line for whatever stopped a command. */
export function describeFault(error: unknown): string {
  if (error instanceof Refused) return error.message;
  // Drizzle wraps the database's message in the whole query and its values.
  if (error instanceof Error && error.cause) return describeFault(error.cause);
  if (error instanceof AggregateError) return describeFault(error.errors[0]);
  return messageOf(error).replace(/\s+/g, ' ');
}
