import { Button, Fill, radius, Row, spacing, Touchable, useColors } from '@tendero/ui';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraLayout } from './components/CameraLayout';
import type { ViewfinderHandle } from '../../device/adapters';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export const CameraScreen = ({ navigation }: ScreenProps<'Camera'>) => {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { showError } = useFeedback();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [capturedPhotoUri, setCapturedPhotoUri] = useState<string>();

  const handleShutterPress = () => viewfinder.current?.takePhoto().then(setCapturedPhotoUri, showError);
  const handleUsePress = () => navigation.popTo('ProductForm', { capturedPhotoUri }, { merge: true });

  const reviewActions = (
    <Row>
      <Button variant="outlined" label={t('camera.retake')} onPress={() => setCapturedPhotoUri(undefined)} />
      <Fill>
        <Button icon="check" label={t('camera.usePhoto')} onPress={handleUsePress} />
      </Fill>
    </Row>
  );

  return (
    <CameraLayout
      title={t('camera.title')}
      deniedMessage={t('camera.deniedMessage')}
      viewfinderProps={{ ref: viewfinder, onReady: () => setIsReady(true) }}
      footer={capturedPhotoUri ? reviewActions : undefined}
    >
      {capturedPhotoUri ? (
        <Image
          source={capturedPhotoUri}
          accessibilityLabel={t('camera.title')}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}
        />
      ) : (
        <Touchable
          aria-label={t('photos.take')}
          disabled={!isReady}
          onPress={handleShutterPress}
          style={[styles.shutterRing, { bottom: insets.bottom + spacing.xxl, borderColor: colors.white }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.white }]} />
        </Touchable>
      )}
    </CameraLayout>
  );
};

const styles = StyleSheet.create({
  shutterRing: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  shutter: { width: 60, height: 60, borderRadius: radius.pill },
});
