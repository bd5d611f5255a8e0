import { useIsFocused } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { Button, Card, Icon, ListRow, radius, spacing, Text, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraLayout } from './components/CameraLayout';
import { ScannerSheets } from './components/ScannerSheets';
import { useBarcodeHandler } from './useBarcodeHandler';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { useFormats } from '../../format/FormatsProvider';
import type { ScreenProps } from '../../navigation/routes';
import { findQuantity } from '../Sale/cart';
import { useCart } from '../Sale/CartProvider';
import { CartTotal } from '../Sale/components/CartTotal';

const AddedProductCard = ({ product }: { product: Product }) => {
  const { cart } = useCart();
  const { formatMoney } = useFormats();
  return (
    <Card variant="rows" aria-live="polite" style={styles.addedProduct}>
      <ListRow
        isCompact
        leading={<ProductThumbnail url={product.photos[0]?.thumbnail_url} size={40} />}
        title={product.name}
        subtitle={`${findQuantity(cart, product.id)} × ${formatMoney(product.sale_price)}`}
        trailing={<Icon name="check-circle" color="success" />}
      />
    </Card>
  );
};

export const ScannerScreen = ({ navigation, route }: ScreenProps<'Scanner'>) => {
  const { t } = useTranslation();
  const colors = useColors();
  const isSale = route.params.purpose === 'addToSale';
  const isFocused = useIsFocused();
  const { sheet, openSheet, closeSheet, lastAddedProduct, ...handlers } = useBarcodeHandler(route.params.purpose);

  const footer = (
    <>
      {isSale && <CartTotal />}
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          icon="keyboard-outline"
          label={t('scanner.typeCode')}
          onPress={() => openSheet({ type: 'manualEntry' })}
          style={styles.button}
        />
        {isSale && <Button label={t('common.done')} onPress={navigation.goBack} style={styles.button} />}
      </View>
    </>
  );

  return (
    <>
      <CameraLayout
        title={t('scanner.title')}
        deniedMessage={t('scanner.deniedMessage')}
        viewfinderProps={{ onBarcodeScanned: handlers.handleCameraScan }}
        footer={footer}
      >
        <View style={styles.overlay}>
          <View style={[styles.target, { borderColor: colors.white }]} />
          <View style={[styles.hint, { backgroundColor: colors.backdrop }]}>
            <Text variant="secondary" weight="medium" color="white" align="center">
              {t('scanner.hint')}
            </Text>
          </View>
        </View>
        {lastAddedProduct && <AddedProductCard product={lastAddedProduct} />}
      </CameraLayout>
      {sheet && isFocused && (
        <ScannerSheets
          key={sheet.id}
          sheet={sheet}
          onBarcode={handlers.handleBarcode}
          onProduct={handlers.handleProduct}
          onCreateProduct={handlers.handleCreateProduct}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.xxl },
  target: { width: '74%', aspectRatio: 1.7, borderWidth: 3, borderRadius: radius.sheet },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.pill },
  addedProduct: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
