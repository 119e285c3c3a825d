import type { StoreCard } from '@grocery/core/trip/comparison';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/catalog/stores';
import { StoreMark } from '../../stores/StoreMark';
import { TripSummary } from '../../trip/TripSummary';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';
import { Findings } from './Findings';

interface Props {
  card: StoreCard;
  leads: boolean;
  onPress: () => void;
}

export const resultBox = { gap: space.m, padding: space.l, borderWidth: 2, borderRadius: radius.l };

export function StoreResult({ card, leads, onPress }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const store = useStore(card.storeId) ?? { name: t('comparison.unnamedStore') };
  return (
    <Tap
      onPress={onPress}
      style={[resultBox, { borderColor: leads ? colours.action : colours.line }]}
    >
      <TripSummary
        mark={<StoreMark store={store} />}
        name={store.name}
        matchCount={card.matches.length}
        trip={card}
      />
      <Row>
        <View style={styles.findings}>
          {card.unmatched.length === 0 && (
            <Text variant="label" colour="good">
              {t('comparison.complete')}
            </Text>
          )}
          <Findings
            unmatched={card.unmatched}
            likeForLike={card.likeForLike}
            currency={card.currency}
          />
        </View>
        <Icon glyph={ChevronRight} colour="action" />
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({ findings: { flex: 1, gap: space.xs } });
