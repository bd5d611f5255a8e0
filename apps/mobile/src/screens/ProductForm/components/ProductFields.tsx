import { useNavigation } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { FieldPair, spacing, SwitchRow } from '@tendero/ui';
import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useHasPermission } from '../../../auth/membership';
import { useFormats } from '../../../format/FormatsProvider';
import { FormTextField } from '../../../forms/FormTextField';
import { AdjustStockSheet } from '../../Stock/components/AdjustStockSheet';
import type { ProductValues } from '../productValues';
import { CategoryField } from './CategoryField';
import { MarginNotice } from './MarginNotice';

const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
/** The button above an iOS number pad is otherwise always in English. */
const NUMBER_PAD_PROPS = { inputAccessoryViewButtonLabel: 'OK' };
const COUNT_PROPS = { ...NUMBER_PAD_PROPS, inputMode: 'numeric', enterKeyHint: 'done' } as const;

type TextFieldName = Exclude<keyof ProductValues, 'category_id' | 'active'>;

export const ProductFields = ({ product, values }: { product: Product | undefined; values: ProductValues }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currencySymbol } = useFormats();
  const { setFieldValue, errors } = useFormikContext<ProductValues>();
  const canAdjustStock = useHasPermission('stock');
  const [isAdjustingStock, setIsAdjustingStock] = useState(false);
  const costInput = useRef<TextInput>(null);
  const priceInput = useRef<TextInput>(null);

  const getFieldProps = (name: TextFieldName) => ({ name, label: t(`productFields.${name}`), value: values[name] });
  const priceProps = { ...NUMBER_PAD_PROPS, inputMode: 'decimal', prefix: currencySymbol } as const;

  const handleScanPress = () => navigation.navigate('Scanner', { purpose: 'fillBarcode' });
  const adjustAction = {
    icon: 'plus-minus-variant',
    label: t('adjustStock.title'),
    onPress: () => setIsAdjustingStock(true),
  } as const;

  return (
    <>
      <FormTextField
        {...getFieldProps('name')}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => costInput.current?.focus()}
      />
      <CategoryField
        categoryId={values.category_id}
        error={errors.category_id}
        onChange={(categoryId) => void setFieldValue('category_id', categoryId)}
      />
      <FormTextField
        {...getFieldProps('barcode')}
        autoCapitalize="none"
        autoCorrect={false}
        action={{ icon: 'barcode-scan', label: t('scanner.title'), onPress: handleScanPress }}
      />
      <FieldPair>
        <FormTextField
          {...getFieldProps('cost_price')}
          {...priceProps}
          {...NEXT_KEY_PROPS}
          ref={costInput}
          onSubmitEditing={() => priceInput.current?.focus()}
        />
        <FormTextField {...getFieldProps('sale_price')} {...priceProps} ref={priceInput} enterKeyHint="done" />
      </FieldPair>
      <MarginNotice costText={values.cost_price} priceText={values.sale_price} />
      <FieldPair>
        <FormTextField
          {...getFieldProps('stock')}
          {...COUNT_PROPS}
          disabled={product !== undefined && !canAdjustStock}
          action={product && canAdjustStock ? adjustAction : undefined}
        />
        <FormTextField {...getFieldProps('low_stock_threshold')} {...COUNT_PROPS} />
      </FieldPair>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('productFields.active')}
          description={values.active ? t('product.activeDescription') : t('product.inactiveDescription')}
          value={values.active}
          onChange={(isActive) => void setFieldValue('active', isActive)}
        />
      </View>
      {product && isAdjustingStock && (
        <AdjustStockSheet
          product={product}
          onAdjusted={() => void setFieldValue('stock', undefined)}
          onClose={() => setIsAdjustingStock(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg },
});
