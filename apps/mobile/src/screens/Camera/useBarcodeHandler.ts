import { useNavigation } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSheetQueue } from './useSheetQueue';
import { useAdapters } from '../../device/adapters';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScanPurpose, ScreenProps } from '../../navigation/routes';
import { useFindProductsByBarcode } from '../../queries/products';
import { useCart } from '../Sale/CartProvider';

/** The camera reports a code on every frame, so it counts again only after it was out of view this long. */
const REPEAT_INTERVAL_MS = 1200;

/** Decides what a scanned or typed barcode does for `purpose`. */
export const useBarcodeHandler = (purpose: ScanPurpose) => {
  const navigation = useNavigation<ScreenProps<'Scanner'>['navigation']>();
  const { haptics } = useAdapters();
  const { showError } = useFeedback();
  const { dispatch } = useCart();
  const findProducts = useFindProductsByBarcode();
  const { sheet, openSheet, closeSheet } = useSheetQueue();
  const [lastAddedProduct, setLastAddedProduct] = useState<Product>();
  const lastSeenTimes = useRef(new Map<string, number>());
  const unknownBarcode = useRef<string>(null);

  const addToSale = (product: Product): void => {
    if (!product.active) return openSheet({ type: 'inactiveProduct', product });
    dispatch({ type: 'step', product, step: 1 });
    dispatch({ type: 'setReviewing', isReviewing: true });
    setLastAddedProduct(product);
  };

  const handleProduct = (product: Product): void => {
    closeSheet();
    if (purpose === 'addToSale') addToSale(product);
    if (purpose === 'adjustStock') openSheet({ type: 'adjustStock', product });
    if (purpose === 'openProduct' && navigation.isFocused())
      navigation.replace('ProductForm', { productId: product.id });
  };

  const handleMatches = (barcode: string, matches: Product[]): void => {
    const activeMatches = matches.filter((match) => match.active);
    const products = purpose === 'addToSale' && activeMatches.length > 0 ? activeMatches : matches;
    const [firstProduct] = products;
    closeSheet();
    if (!firstProduct) openSheet({ type: 'unknownBarcode', barcode });
    else if (products.length > 1) openSheet({ type: 'productChoice', products });
    else handleProduct(firstProduct);
  };

  const handleBarcode = async (barcode: string): Promise<void> => {
    haptics.signalSuccess();
    if (purpose === 'fillBarcode') navigation.popTo('ProductForm', { scannedBarcode: barcode }, { merge: true });
    else await findProducts(barcode).then((matches) => handleMatches(barcode, matches), showError);
  };

  const handleCameraScan = (barcode: string): void => {
    const isRepeat = Date.now() - (lastSeenTimes.current.get(barcode) ?? 0) < REPEAT_INTERVAL_MS;
    lastSeenTimes.current.set(barcode, Date.now());
    if (!isRepeat && !sheet) void handleBarcode(barcode);
  };

  const handleCreateProduct = (barcode: string): void => {
    closeSheet();
    unknownBarcode.current = barcode;
    navigation.navigate('ProductForm', { scannedBarcode: barcode });
  };

  // The scanner regains focus after the form of an unknown barcode, whose product belongs in the sale.
  const addCreatedProduct = useEffectEvent(async () => {
    const barcode = unknownBarcode.current;
    unknownBarcode.current = null;
    if (purpose !== 'addToSale' || barcode === null) return;
    lastSeenTimes.current.set(barcode, Date.now());
    await findProducts(barcode).then(([product]) => product && addToSale(product), showError);
  });
  useEffect(() => navigation.addListener('focus', () => void addCreatedProduct()), [navigation]);

  return {
    sheet,
    openSheet,
    closeSheet,
    lastAddedProduct,
    handleCameraScan,
    handleBarcode,
    handleProduct,
    handleCreateProduct,
  };
};
