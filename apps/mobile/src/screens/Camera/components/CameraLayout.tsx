import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Fill, Footer, IconButton, Row, spacing, Text, useColors } from '@tendero/ui';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScrollingContent } from '../../../components/ScrollingContent';
import { useAdapters, type ViewfinderProps } from '../../../device/adapters';
import { useDevicePermission } from '../../../device/useDevicePermission';

interface CameraLayoutProps {
  title: string;
  deniedMessage: string;
  viewfinderProps: Omit<ViewfinderProps, 'isTorchOn'>;
  /** Controls that stay available when the camera permission is refused. */
  footer?: ReactNode;
}

/** Asks for the camera, then shows it with a torch switch. `children` are drawn over the picture. */
export const CameraLayout = (props: PropsWithChildren<CameraLayoutProps>) => {
  const { title, deniedMessage, viewfinderProps, footer, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { camera, linking } = useAdapters();
  const { status } = useDevicePermission(camera.permission, { shouldRequestOnMount: true });
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status === 'denied') {
    return (
      <Screen title={title}>
        <ScrollingContent>
          <EmptyState icon="camera-off-outline" title={t('camera.deniedTitle')} message={deniedMessage}>
            <Button label={t('common.openSettings')} onPress={() => linking.openSettings()} />
          </EmptyState>
        </ScrollingContent>
        {footer && <Footer>{footer}</Footer>}
      </Screen>
    );
  }

  return (
    <Fill style={{ paddingTop: insets.top, backgroundColor: colors.black }}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.header}>
        <IconButton icon="chevron-left" color="white" label={t('common.back')} onPress={() => navigation.goBack()} />
        <Text role="heading" variant="title" color="white" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          color={isTorchOn ? 'black' : 'white'}
          background={isTorchOn ? 'white' : 'transparent'}
          label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <OfflineBanner />
      <Fill>
        {/* A phone allows one active camera view, so a covered screen releases it. */}
        {status === 'granted' && isFocused && <camera.Viewfinder {...viewfinderProps} isTorchOn={isTorchOn} />}
        {children}
      </Fill>
      {footer && <Footer>{footer}</Footer>}
    </Fill>
  );
};

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
  title: { flex: 1 },
});
