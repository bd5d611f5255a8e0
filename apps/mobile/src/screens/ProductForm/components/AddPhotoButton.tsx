import { Icon, radius, SecondaryText, spacing, Touchable, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MAX_PHOTO_COUNT } from '../usePhotoDraft';

export const PHOTO_SIZE = 83;

interface AddPhotoButtonProps {
  photoCount: number;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export const AddPhotoButton = ({ photoCount, isLoading, isDisabled, onPress }: AddPhotoButtonProps) => {
  const { t } = useTranslation();
  const colors = useColors();
  const countText = t('photos.count', { photoCount, max: MAX_PHOTO_COUNT });
  return (
    <Touchable
      aria-label={`${t('photos.add')}, ${countText}`}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { borderColor: isDisabled ? colors.outlineVariant : colors.outline }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-plus-outline" size={26} color={isDisabled ? 'outline' : 'primary'} />
      )}
      <SecondaryText variant="caption">{countText}</SecondaryText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.input,
  },
});
