import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useCatalogStatus } from '../data/catalog/status';
import { useLateRefusals, useSyncStatus } from '../data/shopper/hooks';
import { useFormats } from '../i18n/formats';
import { refusalText } from '../i18n/refusal-text';
import { Banner } from '../ui/Banner';

/** What she should know, on any screen, about her connection and her edits. */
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

  function offlineText(): string {
    const { pricesFromMs, missingStores } = catalog;
    const since =
      pricesFromMs === null
        ? t('status.offline')
        : t('status.offlineSince', { time: formats.moment(pricesFromMs) });
    const stores = missingStores.map(({ name }) => name).join(', ');
    return stores ? `${since}\n${t('status.noSavedPrices', { stores })}` : since;
  }

  return (
    <>
      {storage && (
        <Banner
          tone="danger"
          glyph={TriangleAlert}
          text={t(`status.storage.${storage}`)}
          action={retry}
        />
      )}
      {links.includes('offline') ? (
        <Banner glyph={CloudOff} text={offlineText()} />
      ) : (
        links.includes('server-error') && (
          <Banner
            tone="danger"
            glyph={TriangleAlert}
            text={t('status.serverError')}
            action={retry}
          />
        )
      )}
      <LateRefusals />
    </>
  );
}

const mostRefusalsShown = 4;

function LateRefusals() {
  const { t } = useTranslation();
  const { refusals, dismiss } = useLateRefusals();
  if (refusals.length === 0) return null;
  const lines = [...new Set(refusals.map((refusal) => refusalText(t, refusal)))];
  const unshown = lines.splice(mostRefusalsShown).length;
  if (unshown > 0) lines.push(t('status.moreRefused', { count: unshown }));
  return (
    <Banner
      tone="info"
      glyph={Info}
      text={lines.join('\n')}
      action={{ label: t('status.understood'), onPress: dismiss }}
    />
  );
}
