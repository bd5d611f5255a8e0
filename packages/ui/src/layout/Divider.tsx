import { View } from 'react-native';

import { useColors } from '../theme/paperTheme';

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().outlineVariant }} />;
