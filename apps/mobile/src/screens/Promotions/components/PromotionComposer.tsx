import type { Schemas } from '@tendero/api';
import { Card, Icon, Notice, Row, SecondaryText, spacing, TextField, useConfirmation } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { WriteButton } from '../../../components/WriteButton';
import { countCharacters } from '../../../format/text';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSendPromotion } from '../../../queries/promotions';
import { useRemainingSeconds } from '../useRemainingSeconds';
import { AudiencePicker } from './AudiencePicker';

const MAX_BODY_LENGTH = 160;

const formatCountdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface PromotionComposerProps {
  audiences: Schemas['Audiences'];
  /** When `audiences` was fetched; its retry_after_seconds counts from then. */
  fetchedAt: number;
}

export const PromotionComposer = ({ audiences, fetchedAt }: PromotionComposerProps) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useFeedback();
  const sendPromotion = useSendPromotion();
  const [body, setBody] = useState('');
  const [city, setCity] = useState<string | null>(null);
  const waitSeconds = useRemainingSeconds(fetchedAt + audiences.retry_after_seconds * 1000);

  const length = countCharacters(body);
  const isTooLong = length > MAX_BODY_LENGTH;
  const audience = city === null ? audiences : audiences.cities.find((option) => option.city === city);
  const count = audience?.recipient_count ?? 0;
  useDiscardConfirmation({ hasChanges: length > 0 });

  const handleQueued = () => {
    setBody('');
    showSuccess(t('promotions.queued'));
  };

  const handleSendPress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('promotions.confirmTitle', { count }),
      message: t('promotions.confirmMessage', { body: body.trim() }),
      confirmLabel: t('promotions.confirm'),
      dismissLabel: t('common.cancel'),
    });
    if (isConfirmed) sendPromotion.mutate({ body: body.trim(), audience_city: city }, { onSuccess: handleQueued });
  };

  return (
    <Card>
      <TextField multiline label={t('promotions.message')} value={body} onChangeText={setBody} />
      <SecondaryText
        variant="caption"
        align="right"
        weight={isTooLong ? 'bold' : 'regular'}
        color={isTooLong ? 'error' : 'onSurfaceVariant'}
        style={styles.counter}
      >
        {`${length}/${MAX_BODY_LENGTH}`}
      </SecondaryText>
      {isTooLong && <Notice tone="error" message={t('validation.tooLong', { maxLength: MAX_BODY_LENGTH })} />}
      <AudiencePicker cities={audiences.cities} city={city} onChange={setCity} />
      {count === 0 ? (
        <Notice tone="warning" icon="bell-off-outline" message={t('fieldErrors.no_recipients')} />
      ) : (
        <Row gap="sm">
          <Icon name="bell-ring-outline" size={18} color="onSurfaceVariant" />
          <SecondaryText>{t('promotions.recipientCount', { count })}</SecondaryText>
        </Row>
      )}
      {waitSeconds > 0 && (
        <Row gap="sm">
          <Icon name="timer-sand" size={18} color="onSurfaceVariant" />
          <SecondaryText>{t('promotions.wait', { time: formatCountdown(waitSeconds) })}</SecondaryText>
        </Row>
      )}
      <ErrorNotice error={sendPromotion.error} />
      <WriteButton
        icon="send-outline"
        label={t('promotions.send')}
        isDisabled={length === 0 || isTooLong || count === 0 || waitSeconds > 0}
        isLoading={sendPromotion.isPending}
        onPress={handleSendPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  counter: { marginTop: -spacing.xs },
});
