import type { TFunction } from 'i18next';
import type { Failure } from '../api/result';

const explained = ['wrong-code', 'rate-limited', 'mail-failed', 'already-signed-in'] as const;

/** Why a call that needs the server did not work, and what she can do. */
export function failureText(t: TFunction, failure: Failure): string {
  if (failure.kind === 'offline') return t('account.failed.offline');
  if (failure.kind === 'storage') return t('status.storage.failed');
  const code = explained.find((known) => 'code' in failure && failure.code === known);
  return t(`account.failed.${code ?? 'server'}`);
}
