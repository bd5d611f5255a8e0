import type { Language } from '@tendero/api';
import { Card, IconButton, MenuRow, SecondaryText, SegmentedControl, SwitchRow, Text } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission, useMembership } from '../../auth/membership';
import { AvatarHeading } from '../../components/AvatarHeading';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { TitledSheet } from '../../components/TitledSheet';
import { NameForm } from '../../forms/NameForm';
import { useFeedback } from '../../hooks/useFeedback';
import { setLanguage, useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../offline/connectivity';
import { useUpdateProfile } from '../../queries/account';
import { APP_VERSION } from '../../version';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export const ProfileScreen = ({ navigation }: ScreenProps<'Profile'>) => {
  const { t } = useTranslation();
  const member = useMembership();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const canSeeOrders = useHasPermission('orders');
  const { showSuccess, showError } = useFeedback();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const [isEditingName, setIsEditingName] = useState(false);

  const handleNameSave = async (name: string) => {
    await updateProfile({ display_name: name });
    showSuccess(t('profile.nameSaved'));
    setIsEditingName(false);
  };

  const handleLanguageChange = (newLanguage: Language) => {
    void setLanguage(newLanguage);
    // The server uses the language only for emails, and also receives it at each sign-in.
    if (!isOffline) updateProfile({ language: newLanguage }).catch(showError);
  };

  return (
    <Screen title={t('profile.title')}>
      <ScrollingContent>
        <Card>
          <AvatarHeading
            name={member.display_name}
            subtitle={member.email}
            action={
              <IconButton
                icon="pencil-outline"
                label={t('profile.editName')}
                isDisabled={isOffline}
                onPress={() => setIsEditingName(true)}
              />
            }
          />
        </Card>
        <Card>
          <Text weight="semibold">{t('profile.language')}</Text>
          <SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={handleLanguageChange} />
        </Card>
        <Card variant="rows">
          {canSeeOrders && (
            <SwitchRow
              icon="email-alert-outline"
              title={t('profile.reminders')}
              description={t('profile.remindersDescription')}
              value={member.order_reminders_enabled}
              isDisabled={isOffline}
              onChange={(isEnabled) => updateProfile({ order_reminders_enabled: isEnabled }).catch(showError)}
            />
          )}
          <MenuRow
            icon="lock-outline"
            label={t('password.title')}
            hasDivider={canSeeOrders}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
        <SecondaryText align="center">{t('profile.version', { version: APP_VERSION })}</SecondaryText>
      </ScrollingContent>
      {isEditingName && (
        <TitledSheet title={t('profile.editName')} onClose={() => setIsEditingName(false)}>
          <NameForm label={t('profile.name')} initialName={member.display_name} onSave={handleNameSave} />
        </TitledSheet>
      )}
    </Screen>
  );
};
