import { useNavigation } from '@react-navigation/native';
import { Badge, Notice, spacing, Thumbnail, Touchable, useActionMenu, useSnackbar } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../device/adapters';
import { useIsOffline } from '../../../offline/connectivity';
import { type DraftPhoto, MAX_PHOTO_COUNT, type PhotoDraft } from '../usePhotoDraft';
import { AddPhotoButton, PHOTO_SIZE } from './AddPhotoButton';

export const PhotoStrip = ({ draft, isLocked }: { draft: PhotoDraft; isLocked: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, linking } = useAdapters();
  const showActionMenu = useActionMenu();
  const showSnackbar = useSnackbar();
  const isDisabled = useIsOffline() || isLocked;
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - draft.photos.length;

  const addGalleryPhotos = async () => {
    const isGranted = (await photos.galleryPermission.requestAccess()) === 'granted';
    setIsGalleryDenied(!isGranted);
    const uris = isGranted ? await photos.pickFromGallery(remainingCount) : [];
    // Some Android pickers ignore the selection limit.
    for (const uri of uris.slice(0, remainingCount)) await draft.addPhoto(uri);
  };

  const handleAddPress = () =>
    showActionMenu({
      cancelLabel: t('common.cancel'),
      actions: [
        { label: t('photos.take'), icon: 'camera-outline', onPress: () => navigation.navigate('Camera') },
        {
          label: t('photos.choose'),
          icon: 'image-multiple-outline',
          onPress: () => addGalleryPhotos().catch(() => showSnackbar(t('fieldErrors.invalid_image'))),
        },
      ],
    });

  const handlePhotoPress = (photo: DraftPhoto, isCover: boolean) =>
    showActionMenu({
      cancelLabel: t('common.cancel'),
      actions: [
        {
          label: t('photos.makeCover'),
          icon: 'star-outline',
          isDisabled: isCover,
          onPress: () => draft.setCoverPhoto(photo),
        },
        {
          label: t('photos.remove'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => draft.removePhoto(photo),
        },
      ],
    });

  return (
    <>
      <View style={styles.strip}>
        {draft.photos.map((photo, index) => (
          <Touchable
            key={photo.key}
            aria-label={index === 0 ? t('photos.coverLabel') : t('photos.label', { number: index + 1 })}
            disabled={isDisabled}
            onPress={() => handlePhotoPress(photo, index === 0)}
          >
            <Thumbnail uri={photo.uri} size={PHOTO_SIZE} />
            {index === 0 && draft.photos.length > 1 && (
              <View style={styles.coverBadge}>
                <Badge tone="solid" label={t('photos.cover')} />
              </View>
            )}
          </Touchable>
        ))}
        {remainingCount > 0 && (
          <AddPhotoButton
            photoCount={draft.photos.length}
            isLoading={draft.isResizing}
            isDisabled={isDisabled}
            onPress={handleAddPress}
          />
        )}
      </View>
      {isGalleryDenied && (
        <Notice
          tone="warning"
          message={t('photos.galleryDenied')}
          action={{ label: t('common.openSettings'), onPress: () => linking.openSettings() }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  coverBadge: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
});
