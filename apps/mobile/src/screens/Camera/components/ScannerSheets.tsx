import type { Product } from '@tendero/api';
import { Button, Card } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useHasPermission } from '../../../auth/membership';
import { TitledSheet } from '../../../components/TitledSheet';
import { WriteButton } from '../../../components/WriteButton';
import { FormTextField } from '../../../forms/FormTextField';
import { createTextSchema } from '../../../forms/schemas';
import { useForm } from '../../../forms/useForm';
import { useIsOffline } from '../../../offline/connectivity';
import { ProductRow } from '../../Catalog/components/ProductRow';
import { MAX_BARCODE_LENGTH } from '../../ProductForm/productValues';
import { AdjustStockSheet } from '../../Stock/components/AdjustStockSheet';
import type { ScannerSheet } from '../useSheetQueue';

const ManualEntryForm = ({ onSubmit }: { onSubmit: (barcode: string) => Promise<void> }) => {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { barcode: '' },
    schema: object({ barcode: createTextSchema(MAX_BARCODE_LENGTH).trim().required(t('validation.barcodeRequired')) }),
    onSubmit: ({ barcode }) => onSubmit(barcode.trim()),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="barcode"
        label={t('productFields.barcode')}
        autoFocus
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('scanner.useCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
};

interface UnknownBarcodeSheetProps {
  barcode: string;
  onCreate: () => void;
  onClose: () => void;
}

const UnknownBarcodeSheet = ({ barcode, onCreate, onClose }: UnknownBarcodeSheetProps) => {
  const { t } = useTranslation();
  const canCreate = useHasPermission('catalog');
  const subtitle = t(useIsOffline() ? 'scanner.unknownOfflineMessage' : 'scanner.unknownMessage', { barcode });
  return (
    <TitledSheet title={t('scanner.unknownTitle')} subtitle={subtitle} onClose={onClose}>
      {canCreate && <WriteButton icon="plus" label={t('scanner.createProduct')} onPress={onCreate} />}
      <Button variant="outlined" label={t('scanner.scanAgain')} onPress={onClose} />
    </TitledSheet>
  );
};

interface ScannerSheetsProps {
  sheet: ScannerSheet;
  onBarcode: (barcode: string) => Promise<void>;
  onProduct: (product: Product) => void;
  onCreateProduct: (barcode: string) => void;
  onClose: () => void;
}

export const ScannerSheets = ({ sheet, onBarcode, onProduct, onCreateProduct, onClose }: ScannerSheetsProps) => {
  const { t } = useTranslation();
  switch (sheet.type) {
    case 'manualEntry':
      return (
        <TitledSheet title={t('scanner.typeCode')} onClose={onClose}>
          <ManualEntryForm onSubmit={onBarcode} />
        </TitledSheet>
      );
    case 'unknownBarcode':
      return (
        <UnknownBarcodeSheet
          barcode={sheet.barcode}
          onCreate={() => onCreateProduct(sheet.barcode)}
          onClose={onClose}
        />
      );
    case 'productChoice':
      return (
        <TitledSheet title={t('scanner.choiceTitle')} subtitle={t('scanner.choiceMessage')} onClose={onClose}>
          <Card variant="rows">
            {sheet.products.map((product, index) => (
              <ProductRow key={product.id} product={product} hasDivider={index > 0} onPress={onProduct} />
            ))}
          </Card>
        </TitledSheet>
      );
    case 'inactiveProduct':
      return (
        <TitledSheet title={sheet.product.name} subtitle={t('scanner.inactiveMessage')} onClose={onClose}>
          <Button variant="outlined" label={t('scanner.scanAgain')} onPress={onClose} />
        </TitledSheet>
      );
    case 'adjustStock':
      return <AdjustStockSheet product={sheet.product} onClose={onClose} />;
  }
};
