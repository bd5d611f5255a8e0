import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

const MIN_VISIBLE_PERCENT = 4;

export const ProgressBar = ({ label, percent }: { label: string; percent: number }) => {
  const colors = useColors();
  const width = `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
