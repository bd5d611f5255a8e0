import { Icon, Row, spacing, Text, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormats } from '../format/FormatsProvider';
import { useIsOffline } from '../offline/connectivity';

export const OfflineBanner = ({ dataUpdatedAt }: { dataUpdatedAt?: number }) => {
  const { t } = useTranslation();
  const { formatEpochTime } = useFormats();
  const colors = useColors();
  if (!useIsOffline()) return null;

  return (
    <Row accessible role="alert" gap="sm" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <Icon name="cloud-off-outline" size={20} color="inverseOnSurface" />
      <Text variant="secondary" weight="bold" color="inverseOnSurface" style={styles.title}>
        {t('offline.title')}
      </Text>
      <Text variant="secondary" color="inverseOnSurface">
        {dataUpdatedAt ? t('offline.dataAge', { time: formatEpochTime(dataUpdatedAt) }) : t('offline.readOnly')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flexShrink: 0 },
});
