import type { entryStanding } from '@grocery/core/shopper/list';
import type { ListEntry } from '@grocery/core/shopper/records';
import More from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListActions } from '../../data/shopper/hooks';
import { useFormats } from '../../i18n/formats';
import { OfferPicture } from '../../offers/OfferPicture';
import { PromotionTags } from '../../offers/PromotionTags';
import { TermPicture } from '../../terms/TermPicture';
import { CheckMark } from '../../ui/CheckMark';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Tag } from '../../ui/Tag';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useRemoveEntry } from './use-remove-entry';
import { entryLine, entryTitle, useCostText } from './wording';

interface Props {
  entry: ListEntry;
  standing: ReturnType<typeof entryStanding>;
  onEdit: (id: string) => void;
}

const pictureSize = 44;

export const EntryRow = memo(function EntryRow({ entry, standing, onEdit }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { setBought } = useListActions();
  const remove = useRemoveEntry();
  const cost = useCostText()(entry);
  const { id, bought, details, store } = entry;
  const textColour = bought ? 'detail' : 'text';

  function toggleBought(): void {
    playHaptic('toggle');
    setBought(id, !bought);
  }

  return (
    <SwipeToDelete onDelete={() => remove(entry)}>
      <View style={styles.row}>
        <Tap role="checkbox" aria-checked={bought} onPress={toggleBought} style={styles.tick}>
          <CheckMark checked={bought} />
          <View style={bought && styles.faded}>
            {details ? (
              <OfferPicture offer={details} size={pictureSize} />
            ) : (
              <TermPicture term={entry.snapshotName} size={pictureSize} />
            )}
          </View>
          <View style={styles.words}>
            <Text colour={textColour} numberOfLines={3} style={bought && styles.struck}>
              {entryLine(entry)}
            </Text>
            <Row wrap>
              {cost !== null && (
                <Text variant="heading" colour={textColour}>
                  {cost}
                </Text>
              )}
              {standing === 'ended' && <Tag tone="danger" label={t('list.ended')} />}
              {standing === 'coming' && details && (
                <Tag
                  tone="info"
                  label={t('list.from', { day: formats.weekday(details.validFrom) })}
                />
              )}
              {standing !== 'ended' && details && store && (
                <PromotionTags offer={details} currency={store.currency} />
              )}
            </Row>
          </View>
        </Tap>
        <IconButton
          glyph={More}
          colour="detail"
          label={t('list.edit', { name: entryTitle(entry) })}
          onPress={() => onEdit(id)}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.xs },
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
  faded: { opacity: 0.5 },
  struck: { textDecorationLine: 'line-through' },
});
