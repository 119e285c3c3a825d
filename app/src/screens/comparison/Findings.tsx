import type { Gap, LikeForLike } from '@grocery/core/trip/comparison';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { useComparisonWording } from './wording';

interface Props {
  unmatched: readonly string[];
  likeForLike: LikeForLike | null;
  currency: string;
}

/** What a total does not tell: the items that it lacks, and how it stands against the first card. */
export function Findings({ unmatched, likeForLike, currency }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const wording = useComparisonWording(currency);

  const standing = (gap: Gap | null, basis: 'amount' | 'pack', againstStoreId: string) => {
    if (!gap) return null;
    const saves = gap.stands === 'cheaper' && basis === 'amount';
    return (
      <Text variant="detail">
        <Text
          variant="label"
          colour={saves ? 'onSaving' : 'text'}
          style={saves && { backgroundColor: colours.saving }}
        >
          {wording.gap(gap, againstStoreId)}
        </Text>{' '}
        {wording.evidence(basis, gap.items)}
      </Text>
    );
  };

  return (
    <>
      {unmatched.length > 0 && (
        <Text variant="detail">
          <Text variant="label">{t('comparison.missing')}</Text> {wording.terms(unmatched)}
        </Text>
      )}
      {likeForLike && standing(likeForLike.sized, 'amount', likeForLike.againstStoreId)}
      {likeForLike && standing(likeForLike.unsized, 'pack', likeForLike.againstStoreId)}
    </>
  );
}
