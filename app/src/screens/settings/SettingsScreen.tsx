import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../navigation/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { LanguageSection } from './LanguageSection';
import { NotificationSection } from './NotificationSection';
import { StoresSection } from './StoresSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')}>
      <ScrollView>
        <StoresSection />
        <NotificationSection />
        <LanguageSection />
        <AccountSection />
        <DataSection />
        <Text variant="detail" style={styles.about}>
          {t('common.appName')} {Constants.expoConfig?.version}
          {'\n'}
          {t('settings.credits')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { padding: space.l } });
