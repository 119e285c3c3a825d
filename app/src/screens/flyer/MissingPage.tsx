import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogStatus } from '../../data/catalog/status';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

/** Remembers that a picture did not load, until she tries again or the connection changes. */
export function usePictureFailure() {
  const { link } = useCatalogStatus();
  const [failedOn, setFailedOn] = useState<typeof link>();
  if (failedOn !== undefined && failedOn !== link) setFailedOn(undefined);
  return {
    failed: failedOn === link,
    fail: () => setFailedOn(link),
    retry: () => setFailedOn(undefined),
  };
}

interface Props {
  onRetry: () => void;
  onShowList: () => void;
  reachable: boolean;
}

export function MissingPage({ onRetry, onShowList, reachable }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={ImageOff} title={t('flyers.pageFailed')} text={t('flyers.pageFailedHint')}>
      <Button label={t('flyers.asList')} disabled={!reachable} onPress={onShowList} />
      <Button
        small
        kind="plain"
        label={t('common.tryAgain')}
        disabled={!reachable}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
