import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from '@tendero/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardOptions {
  hasChanges: boolean;
  /** The screen closes, without asking, when this becomes true. */
  isFinished?: boolean;
}

/** Asks before the user leaves a screen with unsaved changes. */
export const useDiscardConfirmation = ({ hasChanges, isFinished = false }: DiscardOptions): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      dismissLabel: t('discard.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    // goBack closes the top screen, which is another one if the user navigated during the save.
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);
};
