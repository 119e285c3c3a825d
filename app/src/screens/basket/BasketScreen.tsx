import type { TypedItem } from '@grocery/core/shopper/typed-list';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBasket, useBasketActions } from '../../data/shopper/hooks';
import { Screen } from '../../navigation/Screen';
import { TermForm } from '../../terms/TermForm';
import { useUndoToast } from '../../terms/use-undo-toast';
import { announceText } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { BasketList } from './BasketList';
import { ComparedStores } from './ComparedStores';
import { ItemSheet } from './ItemSheet';
import { UsualThings } from './UsualThings';

export function BasketScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerUndo = useUndoToast();
  const basket = useBasket();
  const actions = useBasketActions();
  const [editedId, setEditedId] = useState<string>();
  const edited = basket.find(({ id }) => id === editedId);
  const [landing, setLanding] = useState<string[]>();
  const landed = useCallback(() => setLanding(undefined), []);

  // The usual things outlast the empty basket, so that she can tap several. Typing puts them away.
  const empty = basket.length === 0;
  const [picking, setPicking] = useState(false);

  const addItems = (items: TypedItem[]) => {
    const { added, refusals } = actions.addMany(items);
    if (added > 0) {
      setPicking(false);
      setLanding(items.map(({ term }) => term));
      announceText(t('basket.added', { count: added }));
    }
    return refusals;
  };
  const compare = () => {
    Keyboard.dismiss();
    navigation.navigate('Comparison');
  };

  return (
    <Screen
      place="tab"
      title={t('common.tabs.Basket')}
      actions={
        !empty && (
          <IconButton
            glyph={Trash}
            colour="onHeader"
            label={t('basket.clear')}
            onPress={() => offerUndo(t('basket.cleared'), actions.clear())}
          />
        )
      }
      footer={<Button label={t('basket.compare')} disabled={empty} onPress={compare} />}
    >
      <TermForm
        label={t('basket.field')}
        placeholder={t('basket.example')}
        suggestBesides={basket.map(({ term }) => term)}
        onAdd={addItems}
      >
        <ComparedStores />
      </TermForm>
      <Divider />
      <BasketList
        basket={basket}
        landing={landing}
        onLanded={landed}
        onEdit={setEditedId}
        footer={
          empty || picking ? <UsualThings basket={basket} onPick={() => setPicking(true)} /> : null
        }
      />
      {edited && (
        <ItemSheet
          item={edited}
          index={basket.indexOf(edited)}
          count={basket.length}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Screen>
  );
}
