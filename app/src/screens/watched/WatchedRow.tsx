import type { WatchedItem } from '@grocery/core/shopper/records';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { TermPicture } from '../../terms/TermPicture';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Tag } from '../../ui/Tag';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { newsCount } from '../../watch/news-count';
import { BestMatch } from './BestMatch';
import { NotifyToggle, PermissionNote } from './NotifyToggle';
import { useStopWatching } from './use-stop-watching';
import { useWatchSettings } from './use-watch-settings';

export const WatchedRow = memo(function WatchedRow({
  item,
  now,
}: {
  item: WatchedItem;
  now: Date;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const stopWatching = useStopWatching();
  const { scopeText, targetText } = useWatchSettings(item);
  const { id, term, notify, lastMatchAt } = item;
  const number = newsCount([item], now);
  return (
    <SwipeToDelete onDelete={() => stopWatching(item)}>
      <View style={styles.row}>
        <Tap
          onPress={() => navigation.navigate('WatchedMatches', { watchedItemId: id })}
          style={styles.item}
        >
          <TermPicture term={term} size={48} />
          <View style={styles.words}>
            <Row wrap>
              <Text variant="strong" style={styles.term}>
                {term}
              </Text>
              {number && <Tag tone="good" label={t('watched.newCount', { number })} />}
            </Row>
            <BestMatch item={item} />
            <Text variant="detail">{[scopeText, targetText].filter(Boolean).join(' · ')}</Text>
            {lastMatchAt && (
              <Text variant="detail">
                {t('watched.lastMatch', { date: formats.date(lastMatchAt) })}
              </Text>
            )}
          </View>
        </Tap>
        <NotifyToggle item={item} style={styles.toggle}>
          <Icon glyph={notify ? Bell : BellOff} colour={notify ? 'action' : 'detail'} size={16} />
        </NotifyToggle>
      </View>
      {notify && <PermissionNote />}
      <Divider />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    paddingLeft: space.l,
  },
  words: { flex: 1 },
  term: { maxWidth: '100%' },
  toggle: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: space.xs,
    paddingLeft: space.s,
    paddingRight: space.l,
  },
});
