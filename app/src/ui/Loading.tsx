import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColours } from './theme';

export function Loading() {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={colours.action}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: space.xl } });
