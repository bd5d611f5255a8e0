import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radius } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

/** The icon shows when there is no `uri`, and under an image that is loading or failed to load. */
export const Thumbnail = ({ uri, size }: { uri?: string; size: number }) => (
  <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: useColors().surfaceVariant }]}>
    <Icon name="image-outline" size={22} color="onSurfaceVariant" />
    {uri && <Image source={uri} recyclingKey={uri} cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />}
  </View>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input, overflow: 'hidden' },
});
