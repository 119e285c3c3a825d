import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadFailed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={CloudOff} title={t('common.loadFailed')} text={t('common.loadFailedHint')}>
      <Button kind="tinted" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
