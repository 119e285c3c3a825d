import type { Comparison, Gap, TwoStops } from '@grocery/core/trip/comparison';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../data/catalog/stores';
import { useFormats } from '../../i18n/formats';

type Basis = 'amount' | 'pack';

const mostTermsNamed = 12;

/** Puts a comparison's figures into words that claim no more than the figures do. */
export function useComparisonWording(currency: string) {
  const { t } = useTranslation();
  const formats = useFormats();
  const stores = useStores().data;
  const nameOf = (storeId: string) =>
    stores?.find(({ id }) => id === storeId)?.name ?? t('comparison.unnamedStore');
  const evidence = (basis: Basis, count: number) => t(`comparison.evidence.${basis}`, { count });

  function verdictText({ verdict, stores: cards, mixedCurrencies }: Comparison): string {
    if (verdict.type === 'no-matches') return t('comparison.verdict.noMatches');
    const store = nameOf(verdict.storeId);
    if (verdict.type === 'only-store') {
      if (mixedCurrencies) return t('comparison.verdict.onlyInCurrency', { store, currency });
      return cards.length === 1
        ? t('comparison.verdict.oneStore', { store })
        : t('comparison.verdict.onlyStore', { store });
    }
    const pair = { store, other: nameOf(verdict.otherStoreId) };
    const matchCount = (id: string) =>
      cards.find(({ storeId }) => storeId === id)?.matches.length ?? 0;
    const lead =
      matchCount(verdict.storeId) > matchCount(verdict.otherStoreId) ? 'moreItems' : 'asManyItems';
    if (verdict.type === 'unclear') return t(`comparison.verdict.${lead}.${verdict.reason}`, pair);
    const shown = { ...pair, evidence: evidence(verdict.basis, verdict.items) };
    if (verdict.type === 'tie') return t(`comparison.verdict.${lead}.tie`, shown);
    const saved = { ...shown, saving: formats.money(verdict.saving, currency) };
    // Only equal amounts of most of the items show that a store is the cheapest.
    const isSure = verdict.basis === 'amount' && verdict.items * 2 > matchCount(verdict.storeId);
    return verdict.type === 'cheapest' && lead === 'asManyItems' && !isSure
      ? t('comparison.verdict.looksCheapest', saved)
      : t(`comparison.verdict.${lead}.${verdict.type}`, saved);
  }

  function formatTwoStopsHint(
    { adds, likeForLike: { sized, unsized } }: TwoStops,
    verdict: Comparison['verdict'],
  ): string {
    if (adds) return t('comparison.twoStops.hintAdds', { count: adds.terms.length });
    // The saving is measured against the first card, and another single store already gives part of it.
    if (verdict.type === 'cheaper-elsewhere') return t('comparison.twoStops.hintMaySave');
    return sized?.stands === 'cheaper' && unsized?.stands !== 'dearer'
      ? t('comparison.twoStops.hintSaves', { saving: formats.money(sized.by, currency) })
      : t('comparison.twoStops.hintMaySave');
  }

  return {
    evidence,
    formatTwoStopsHint,
    verdict: verdictText,
    gap: ({ stands, by }: Gap, againstStoreId: string) =>
      t(`comparison.gap.${stands}`, {
        by: formats.money(by, currency),
        store: nameOf(againstStoreId),
      }),
    terms: (terms: readonly string[]) => {
      const named = terms.slice(0, mostTermsNamed).join(', ');
      return terms.length > mostTermsNamed
        ? t('comparison.andMore', { named, number: terms.length - mostTermsNamed })
        : named;
    },
  };
}
