import { entryCost, type ListGroup } from '@grocery/core/shopper/list';
import type { ListEntry } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/shopper/hooks';
import { useFormats } from '../../i18n/formats';
import { offerTitle } from '../../offers/offer-wording';

export function entryTitle({ snapshotName, details }: ListEntry): string {
  return offerTitle({ name: snapshotName, brand: details?.brand ?? null });
}

export function entryLine(entry: ListEntry): string {
  return entry.quantity > 1 ? `${entry.quantity} × ${entryTitle(entry)}` : entryTitle(entry);
}

/** Words what an entry costs her, or gives null where it has no price. */
export function useCostText() {
  const { cardStoreIds } = useProfile();
  const formats = useFormats();
  return (entry: ListEntry): string | null => {
    const cost = entryCost(
      entry,
      cardStoreIds.some((id) => id === entry.storeId),
    );
    return cost !== null && entry.store ? formats.money(cost, entry.store.currency) : null;
  };
}

/** Words what is still to buy, for a message to whoever goes shopping. */
export function useListText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const costText = useCostText();
  const dashed = (...parts: (string | null)[]) => parts.filter(Boolean).join(' – ');
  return (groups: readonly ListGroup[]): string =>
    groups
      .filter(({ entries, boughtCount }) => boughtCount < entries.length)
      .map(({ store, entries, openTotal }) =>
        [
          dashed(
            store?.name ?? t('list.anyStore'),
            store && openTotal !== null ? formats.money(openTotal, store.currency) : null,
          ),
          ...entries
            .filter(({ bought }) => !bought)
            .map((entry) => `• ${dashed(entryLine(entry), costText(entry))}`),
        ].join('\n'),
      )
      .join('\n\n');
}
