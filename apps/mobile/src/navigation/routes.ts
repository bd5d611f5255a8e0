import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParams = {
  Orders: undefined;
  Catalog: undefined;
  Customers: undefined;
  Reports: undefined;
  More: undefined;
};

export type ScanPurpose = 'openProduct' | 'adjustStock' | 'addToSale' | 'fillBarcode';

export type StackParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  OrderDetail: { orderId: string };
  Sale: undefined;
  SaleCustomer: undefined;
  /** Scanner and Camera hand their results back in `scannedBarcode` and `capturedPhotoUri`. */
  ProductForm: { productId?: string; categoryId?: string; scannedBarcode?: string; capturedPhotoUri?: string };
  Camera: undefined;
  Scanner: { purpose: ScanPurpose };
  Categories: undefined;
  Import: undefined;
  ImportProblems: { importId: string };
  StockAlerts: undefined;
  StockHistory: { productId: string };
  CustomerDetail: { customerId: string };
  BelowCost: undefined;
  Promotions: undefined;
  Team: undefined;
  MemberForm: { memberId?: string };
  Profile: undefined;
  ChangePassword: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends StackParams {}
  }
}
