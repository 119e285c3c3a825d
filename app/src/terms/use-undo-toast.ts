import { useTranslation } from 'react-i18next';
import type { Refusal } from '../data/shopper/document';
import { useToast } from '../ui/Toast';
import { refusalsText } from './term-faults';

/** Says what was removed and offers it back. An undo can meet a limit, and then says so. */
export function useUndoToast() {
  const { t } = useTranslation();
  const toast = useToast();
  return (text: string, undo: () => readonly Refusal[]): void => {
    const onPress = () => {
      const refusals = undo();
      if (refusals.length > 0) toast({ text: refusalsText(t, refusals) });
    };
    toast({ text, action: { label: t('common.undo'), onPress } });
  };
}
