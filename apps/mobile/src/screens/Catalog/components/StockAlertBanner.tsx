import { useNavigation } from '@react-navigation/native';
import { Icon, spacing, Text, Touchable, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../format/text';
import { useProductSummary } from '../../../queries/products';

export const StockAlertBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { out_count: outCount = 0, low_count: lowCount = 0 } = useProductSummary().data ?? {};
  if (outCount + lowCount === 0) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('StockAlerts')}
      style={[styles.banner, { backgroundColor: colors.warningContainer }]}
    >
      <Icon name="alert-outline" size={20} color="warning" />
      <Text variant="secondary" weight="medium" color="warning" style={styles.message}>
        {joinDetails(
          outCount > 0 && t('catalog.outCount', { count: outCount }),
          lowCount > 0 && t('catalog.lowCount', { count: lowCount }),
        )}
      </Text>
      <Icon name="chevron-right" size={20} color="warning" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  message: { flex: 1 },
});
