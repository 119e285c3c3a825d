import { createHmac, hash, randomBytes } from 'node:crypto';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** A token has 256 random bits, so its hash needs no key, and sessions outlast a change of the key. */
export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For what could be guessed from a plain hash, such as a code or an address. */
export function keyedHash(secretKey: string, ...parts: string[]): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
}

export function randomTokens(): Tokens {
  const token = () => randomBytes(32).toString('base64url');
  return { accessToken: token(), refreshToken: token() };
}

/**
 * The tokens that are given in exchange for `token`. They are the same each time, so a request that
 * is repeated, late, or made by two tabs at once cannot end the tokens that the phone has kept.
 */
export function successorsOf(secretKey: string, token: string): Tokens {
  return {
    accessToken: keyedHash(secretKey, 'access', token),
    refreshToken: keyedHash(secretKey, 'refresh', token),
  };
}
