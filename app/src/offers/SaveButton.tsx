import type { Amount } from '@grocery/core/catalog/measure';
import type { Offer } from '@grocery/core/catalog/offer';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../data/catalog/stores';
import { useListActions, useSavedEntry } from '../data/shopper/hooks';
import { refusalText } from '../i18n/refusal-text';
import { useOpenTab } from '../navigation/open-tab';
import { Button } from '../ui/Button';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { useToast } from '../ui/Toast';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'small' | 'style'> {
  offer: Offer;
  /** From a match: its `packs` and its `weighed`, so that the entry costs what the match does. */
  quantity?: number;
  weighed?: Amount | null;
  /** In place of "Save to list". */
  label?: string;
  /** A round button with no words, for a row. */
  round?: boolean;
  /** Shows a message only for a refusal, where one would hide what she is looking at. */
  quiet?: boolean;
}

/** Saves an offer to the list, and is checked from then on. A second tap says "Already in list". */
export function SaveButton({
  offer,
  quantity,
  weighed,
  label,
  round,
  quiet,
  kind,
  small,
  style,
}: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const openTab = useOpenTab();
  const list = useListActions();
  const store = useStore(offer.storeId);
  const saved = useSavedEntry(offer.id) !== undefined;

  const saveOffer = () => {
    if (!store) return;
    const refusal = list.save({ offer, store, quantity, weighed });
    if (!refusal) playHaptic('toggle');
    if (quiet && !refusal) return;
    toast({
      text: refusal ? refusalText(t, refusal) : t('offers.savedToast'),
      action: { label: t('offers.openList'), onPress: () => openTab('List') },
    });
  };
  const words = saved ? t('offers.saved') : (label ?? t('offers.save'));
  const control = {
    'aria-label': `${words}: ${offer.name}`,
    disabled: !store,
    onPress: saveOffer,
    style,
  };

  if (round) {
    const look = saved
      ? ({ glyph: Check, colour: 'good', fill: 'goodTint' } as const)
      : ({ glyph: Plus, fill: 'actionTint' } as const);
    return <IconButton {...control} {...look} label={control['aria-label']} />;
  }
  const look = saved
    ? ({ glyph: Check, kind: 'done' } as const)
    : { glyph: label ? undefined : Plus, kind };
  return <Button {...control} {...look} small={small} label={words} />;
}
