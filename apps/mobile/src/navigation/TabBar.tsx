import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Divider, Icon, type IconName, radius, spacing, Text, Touchable, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabParams } from './routes';
import { useNewOrderCount } from '../queries/newOrders';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Orders: { selected: 'receipt-text', unselected: 'receipt-text-outline' },
  Catalog: { selected: 'tag', unselected: 'tag-outline' },
  Customers: { selected: 'account-group', unselected: 'account-group-outline' },
  Reports: { selected: 'chart-box', unselected: 'chart-box-outline' },
  More: { selected: 'dots-horizontal-circle', unselected: 'dots-horizontal-circle-outline' },
};

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
  badge?: { text: string; label: string };
}

const TabButton = ({ name, isSelected, onPress, badge }: TabButtonProps) => {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t(`tabs.${name}`);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? `${title}, ${badge.label}` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} size={22} color={color} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </Text>
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors.error }]}>
          <Text variant="caption" weight="bold" color="onError" allowFontScaling={false}>
            {badge.text}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const OrdersTabButton = (props: TabButtonProps) => {
  const { t } = useTranslation();
  const { count, isLowerBound } = useNewOrderCount();
  const badge = { text: `${count}${isLowerBound ? '+' : ''}`, label: t('orders.newCount', { count }) };
  return <TabButton {...props} badge={count > 0 ? badge : undefined} />;
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <View style={{ paddingBottom: insets.bottom, backgroundColor: useColors().surface }}>
    <Divider />
    <View role="tablist" style={styles.tabs}>
      {state.routes.map((route, index) => {
        const Button = route.name === 'Orders' ? OrdersTabButton : TabButton;
        const handlePress = () => {
          // A list scrolls to its top on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        const name = route.name as keyof TabParams;
        return <Button key={route.key} name={name} isSelected={index === state.index} onPress={handlePress} />;
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { letterSpacing: -0.25 },
  badge: {
    position: 'absolute',
    top: 5,
    left: '50%',
    marginLeft: spacing.sm,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
