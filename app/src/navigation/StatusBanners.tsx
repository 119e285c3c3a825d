import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogStatus } from '../data/catalog/status';
import { useLateRefusals, useSyncStatus } from '../data/shopper/hooks';
import { useFormats } from '../i18n/formats';
import { refusalText } from '../i18n/refusal-text';
import { useChangeAnnouncement } from '../ui/announcements';
import { Banner } from '../ui/Banner';

/** Shows storage errors, the connection state and edits that the server refused. */
export function StatusBanners() {
  const { t } = useTranslation();
  const formats = useFormats();
  const sync = useSyncStatus();
  const catalog = useCatalogStatus();
  const links = [sync.link, catalog.link];
  const storage = sync.storage ?? (catalog.storageFailed ? 'failed' : null);
  const retry = {
    label: t('status.retry'),
    onPress: () => {
      void sync.retry();
      catalog.retry();
    },
  };

  function formatOfflineText(): string {
    const { pricesFromMs, missingStores } = catalog;
    const since =
      pricesFromMs === null
        ? t('status.offline')
        : t('status.offlineSince', { time: formats.moment(pricesFromMs) });
    const stores = missingStores.map(({ name }) => name).join(', ');
    return stores ? `${since}\n${t('status.noSavedPrices', { stores })}` : since;
  }

  const isOffline = links.includes('offline');
  const storageText = storage ? t(`status.storage.${storage}`) : undefined;
  const offlineText = isOffline ? formatOfflineText() : undefined;
  const serverErrorText =
    !isOffline && links.includes('server-error') ? t('status.serverError') : undefined;

  return (
    <>
      <StatusBanner tone="danger" glyph={TriangleAlert} text={storageText} action={retry} />
      <StatusBanner glyph={CloudOff} text={offlineText} />
      <StatusBanner tone="danger" glyph={TriangleAlert} text={serverErrorText} action={retry} />
      <LateRefusals />
    </>
  );
}

interface StatusBannerProps extends Omit<ComponentProps<typeof Banner>, 'text'> {
  /** The banner is hidden while this is empty. */
  text: string | undefined;
}

/** Every mounted screen renders the same banners, so only the focused screen announces `text`. */
function StatusBanner({ text, ...bannerProps }: StatusBannerProps) {
  const isFocused = useIsFocused();
  useChangeAnnouncement(text, isFocused);
  return text ? <Banner {...bannerProps} text={text} /> : null;
}

const maxRefusalLines = 4;

function LateRefusals() {
  const { t } = useTranslation();
  const { refusals, dismiss } = useLateRefusals();
  const lines = [...new Set(refusals.map((refusal) => refusalText(t, refusal)))];
  const hiddenCount = lines.splice(maxRefusalLines).length;
  if (hiddenCount > 0) lines.push(t('status.moreRefused', { count: hiddenCount }));
  return (
    <StatusBanner
      tone="info"
      glyph={Info}
      text={lines.join('\n')}
      action={{ label: t('status.understood'), onPress: dismiss }}
    />
  );
}
