import { readTerm } from '@grocery/core/matching/term';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from '../data/catalog/stores';
import { useProfile } from '../data/shopper/hooks';
import { OfferPicture } from '../offers/OfferPicture';

/** The illustration of what her words are taken to mean at her first store. */
export function TermPicture({ term, size }: { term: string; size: number }) {
  const shopperLocale = useTranslation().i18n.language;
  const storeLocale = useStore(useProfile().storeIds[0])?.locale ?? shopperLocale;
  // The first reading builds the lexicon's dictionary, which her words should not wait for.
  const ready = useDeferredValue(true, false);
  const kind = useMemo(
    () => (ready ? readTerm(term, { storeLocale, shopperLocale }).kind : null),
    [ready, term, storeLocale, shopperLocale],
  );
  if (!ready) return <View style={{ width: size, height: size }} />;
  return (
    <OfferPicture
      size={size}
      offer={{ imageUrl: null, kinds: kind ? [kind.id] : [], category: kind?.category ?? 'other' }}
    />
  );
}
