import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Result } from '../../api/result';
import { failureText } from '../../i18n/failure-text';

/** The state of a button whose work needs the server. */
export function useAttempt() {
  const { t } = useTranslation();
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  function attempt<Value>(work: Promise<Result<Value>>, onDone: (value: Value) => void): void {
    setState({ busy: true });
    void work.then((result) => {
      setState({ busy: false, error: result.ok ? undefined : failureText(t, result.failure) });
      if (result.ok) onDone(result.value);
    });
  }
  return { ...state, attempt };
}
