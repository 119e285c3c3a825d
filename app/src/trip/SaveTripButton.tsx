import { type Errand, errandEntries, isListed } from '@grocery/core/shopper/trip-entries';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { useBasket, useList, useListActions } from '../data/shopper/hooks';
import { useOpenTab } from '../navigation/open-tab';
import { refusalsText } from '../terms/term-faults';
import { announceText } from '../ui/announcements';
import { Button } from '../ui/Button';
import { useToast } from '../ui/Toast';

interface Props {
  label: string;
  errands: Errand[];
  /** The errands are about to change, so saving has to wait. */
  busy: boolean;
}

/** Puts a whole trip on the list, and then leads there. */
export function SaveTripButton({ label, errands, busy }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const openTab = useOpenTab();
  const basket = useBasket();
  const list = useList();
  const { saveTrip } = useListActions();
  const missing = errands
    .flatMap((errand) => errandEntries(errand, basket))
    .filter((entry) => !isListed(entry, list));

  if (missing.length === 0)
    return (
      <Button
        kind="done"
        glyph={Check}
        label={t('trip.savedOpenList')}
        onPress={() => openTab('List')}
      />
    );
  const save = () => {
    const { refusals } = saveTrip(missing);
    const action = { label: t('offers.openList'), onPress: () => openTab('List') };
    if (refusals.length > 0) toast({ text: refusalsText(t, refusals), action });
    else announceText(t('offers.savedToast'));
  };
  return <Button glyph={ListPlus} label={label} busy={busy} onPress={save} />;
}
