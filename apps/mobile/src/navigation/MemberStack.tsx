import { Stack, STACK_OPTIONS } from './Stack';
import { Tabs } from './Tabs';
import { hasAnyPermission, useMembership } from '../auth/membership';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { ScannerScreen } from '../screens/Camera/ScannerScreen';
import { CategoriesScreen } from '../screens/Catalog/CategoriesScreen';
import { CustomerDetailScreen } from '../screens/Customers/CustomerDetailScreen';
import { ImportProblemsScreen } from '../screens/Import/ImportProblemsScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ChangePasswordScreen } from '../screens/More/ChangePasswordScreen';
import { ProfileScreen } from '../screens/More/ProfileScreen';
import { OrderDetailScreen } from '../screens/Orders/OrderDetailScreen';
import { ProductFormScreen } from '../screens/ProductForm/ProductFormScreen';
import { PromotionsScreen } from '../screens/Promotions/PromotionsScreen';
import { BelowCostScreen } from '../screens/Reports/BelowCostScreen';
import { SaleCustomerScreen } from '../screens/Sale/SaleCustomerScreen';
import { SaleScreen } from '../screens/Sale/SaleScreen';
import { StockAlertsScreen } from '../screens/Stock/StockAlertsScreen';
import { StockHistoryScreen } from '../screens/Stock/StockHistoryScreen';
import { MemberFormScreen } from '../screens/Team/MemberFormScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';

/** A screen exists only while the member may use it, so losing a permission also closes its open screens. */
export const MemberStack = () => {
  const member = useMembership();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      {hasAnyPermission(member, 'orders') && (
        <Stack.Group>
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="Sale" component={SaleScreen} />
          <Stack.Screen name="SaleCustomer" component={SaleCustomerScreen} />
        </Stack.Group>
      )}
      {hasAnyPermission(member, 'catalog') && (
        <Stack.Group>
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ImportProblems" component={ImportProblemsScreen} />
        </Stack.Group>
      )}
      {hasAnyPermission(member, 'stock') && (
        <Stack.Group>
          <Stack.Screen name="StockAlerts" component={StockAlertsScreen} />
          <Stack.Screen name="StockHistory" component={StockHistoryScreen} />
        </Stack.Group>
      )}
      {hasAnyPermission(member, 'orders', 'catalog', 'stock') && (
        <Stack.Screen name="Scanner" component={ScannerScreen} />
      )}
      {hasAnyPermission(member, 'customers') && <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />}
      {hasAnyPermission(member, 'reports') && <Stack.Screen name="BelowCost" component={BelowCostScreen} />}
      {hasAnyPermission(member, 'promotions') && <Stack.Screen name="Promotions" component={PromotionsScreen} />}
      {member.role === 'owner' && (
        <Stack.Group>
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="MemberForm" component={MemberFormScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};
