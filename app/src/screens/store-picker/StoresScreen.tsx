import { useTranslation } from 'react-i18next';
import { useChangeProfile } from '../../data/shopper/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { StorePicker } from './StorePicker';

export function StoresScreen({ navigation }: ScreenProps<'Stores'>) {
  const { t } = useTranslation();
  const changeProfile = useChangeProfile();
  function save(storeIds: string[]): void {
    changeProfile({ storeIds });
    navigation.goBack();
  }
  return <StorePicker title={t('stores.yours')} doneLabel={t('stores.save')} onDone={save} />;
}
