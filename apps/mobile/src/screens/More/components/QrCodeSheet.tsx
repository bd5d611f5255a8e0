import { radius, spacing, Text, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { TitledSheet } from '../../../components/TitledSheet';

export const QrCodeSheet = ({ code, onClose }: { code: string; onClose: () => void }) => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TitledSheet title={t('invite.title')} subtitle={t('invite.qrHint')} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t('invite.qrCode')}
        style={[styles.frame, { backgroundColor: colors.white }]}
      >
        <QRCode value={code} size={200} color={colors.highlight} backgroundColor={colors.white} />
      </View>
      <Text variant="headline" align="center" style={styles.code}>
        {code}
      </Text>
    </TitledSheet>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: spacing.xl, borderRadius: radius.card },
  code: { letterSpacing: 4 },
});
