type RefusalCode =
  | 'bad-option'
  | 'unreadable-file'
  | 'wrong-encoding'
  | 'over-limit'
  | 'missing-column'
  | 'missing-store'
  | 'wrong-currency'
  | 'ambiguous'
  | 'bad-feed'
  | 'bad-picture'
  | 'outside-folder'
  | 'empty'
  | 'shrunk'
  | 'not-found';

export interface Refusal {
  code: RefusalCode;
  message: string;
}

/** Carries a refusal out of a parser or a transaction, which it rolls back. */
export class Refused extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

/** Gives a refusal back as a value. Anything else that is thrown is a surprise, and goes on. */
export async function orRefusal<T>(work: Promise<T>): Promise<T | Refused> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof Refused) return error;
    throw error;
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
