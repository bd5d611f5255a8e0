import { Button, Card, Fill, IconButton, Row, spacing, Text, useConfirmation } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../../../components/QueryFallback';
import { WriteButton } from '../../../components/WriteButton';
import { useAdapters } from '../../../device/adapters';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../offline/connectivity';
import { useInviteCode, useRegenerateInviteCode } from '../../../queries/team';
import { useShareInviteCode } from '../useShareInviteCode';
import { QrCodeSheet } from './QrCodeSheet';

const CodeButtons = ({ code }: { code: string }) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();
  const shareCode = useShareInviteCode();
  const regenerateCode = useRegenerateInviteCode();
  const buttonProps = { variant: 'highlight', isCompact: true, style: styles.button } as const;

  const handleCopyPress = () => sharing.copyText(code).then(() => showSuccess(t('invite.copied')));

  const handleRegeneratePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('invite.regenerateTitle'),
      message: t('invite.regenerateMessage', { code }),
      confirmLabel: t('invite.regenerateConfirm'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await regenerateCode.mutateAsync().then(() => showSuccess(t('invite.regenerated')), showError);
  };

  return (
    <View style={styles.buttons}>
      <Button {...buttonProps} icon="content-copy" label={t('invite.copy')} onPress={handleCopyPress} />
      <Button {...buttonProps} icon="share-variant-outline" label={t('invite.share')} onPress={() => shareCode(code)} />
      <WriteButton
        {...buttonProps}
        icon="refresh"
        label={t('invite.regenerate')}
        isLoading={regenerateCode.isPending}
        onPress={handleRegeneratePress}
      />
    </View>
  );
};

export const InviteCodeCard = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useInviteCode();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const code = query.data?.invite_code;
  if (!code) return isOffline ? null : <QueryFallback query={query} skeleton={[164]} />;

  return (
    <Card variant="highlight">
      <View>
        <Row gap="xs">
          <Fill>
            <Text variant="secondary" color="onHighlightVariant">
              {t('invite.title')}
            </Text>
            <Text variant="headline" color="onHighlight" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
              {code}
            </Text>
          </Fill>
          <IconButton
            icon="qrcode"
            color="onHighlight"
            background="highlightVariant"
            label={t('invite.qrCode')}
            onPress={() => setIsQrCodeOpen(true)}
          />
        </Row>
        <Text variant="secondary" color="onHighlightVariant">
          {t('invite.hint')}
        </Text>
      </View>
      <CodeButtons code={code} />
      {isQrCodeOpen && <QrCodeSheet code={code} onClose={() => setIsQrCodeOpen(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  code: { fontSize: 26, lineHeight: 38, letterSpacing: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
