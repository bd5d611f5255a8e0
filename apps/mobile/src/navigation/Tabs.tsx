import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { hasAnyPermission, useMembership } from '../auth/membership';
import { CatalogScreen } from '../screens/Catalog/CatalogScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { OrdersScreen } from '../screens/Orders/OrdersScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';

const Tab = createBottomTabNavigator<TabParams>();

export const Tabs = () => {
  const member = useMembership();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {hasAnyPermission(member, 'orders') && <Tab.Screen name="Orders" component={OrdersScreen} />}
      {hasAnyPermission(member, 'catalog', 'stock') && <Tab.Screen name="Catalog" component={CatalogScreen} />}
      {hasAnyPermission(member, 'customers') && <Tab.Screen name="Customers" component={CustomersScreen} />}
      {hasAnyPermission(member, 'reports') && <Tab.Screen name="Reports" component={ReportsScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
};
