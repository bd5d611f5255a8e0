import { StyleSheet, View } from 'react-native';

import { SecondaryText, Text } from './Text';
import { Card } from '../layout/Card';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/dimensions';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Tiles share a line and wrap when their values do not fit. */
export const StatTiles = ({ stats }: { stats: Stat[] }) => {
  const columnCount = useIsNarrowScreen() && stats.length > 3 ? 2 : stats.length;
  return (
    <View style={styles.tiles}>
      {stats.map(({ label, value, color }) => (
        <Card key={label} accessible style={[styles.tile, { minWidth: `${90 / columnCount}%` }]}>
          <SecondaryText variant="caption">{label}</SecondaryText>
          <Text variant="title" color={color}>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
