import { readTerm } from '@grocery/core/matching/term';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../data/catalog/stores';
import { useProfile } from '../data/shopper/hooks';
import { OfferPicture } from '../offers/OfferPicture';

/** The illustration of what her words are taken to mean at her first store. */
export function TermPicture({ term, size }: { term: string; size: number }) {
  const shopperLocale = useTranslation().i18n.language;
  const storeLocale = useStore(useProfile().storeIds[0])?.locale ?? shopperLocale;
  const { kind } = useMemo(
    () => readTerm(term, { storeLocale, shopperLocale }),
    [term, storeLocale, shopperLocale],
  );
  return (
    <OfferPicture
      size={size}
      offer={{ imageUrl: null, kinds: kind ? [kind.id] : [], category: kind?.category ?? 'other' }}
    />
  );
}
