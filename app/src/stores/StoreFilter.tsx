import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';

interface Props {
  allStores: boolean;
  onChange: (allStores: boolean) => void;
}

/** The chip that keeps a screen to her chosen stores. */
export function StoreFilter({ allStores, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      glyph={allStores ? Store : Check}
      label={t('offers.myStores')}
      chosen={!allStores}
      onPress={() => onChange(!allStores)}
    />
  );
}
