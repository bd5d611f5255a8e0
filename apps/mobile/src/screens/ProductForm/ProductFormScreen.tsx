import type { Product } from '@tendero/api';
import { FormLayout, Notice, ProgressBar } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoStrip } from './components/PhotoStrip';
import { ProductActions } from './components/ProductActions';
import { ProductFields } from './components/ProductFields';
import { useProductForm } from './useProductForm';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { WriteButton } from '../../components/WriteButton';
import { useFeedback } from '../../hooks/useFeedback';
import { getErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';
import { useProduct } from '../../queries/products';

interface ProductFormProps extends ScreenProps<'ProductForm'> {
  product: Product | undefined;
}

const ProductForm = ({ product, navigation, route }: ProductFormProps) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { categoryId, scannedBarcode, capturedPhotoUri } = route.params;
  const { form, values, photoDraft, photoError, finishEditing } = useProductForm({
    product,
    initialCategoryId: categoryId,
    onCreated: ({ id }) => navigation.setParams({ productId: id }),
  });

  const consumeCameraResult = useEffectEvent(() => {
    if (scannedBarcode) void form.setFieldValue('barcode', scannedBarcode);
    if (capturedPhotoUri) photoDraft.addPhoto(capturedPhotoUri).catch(showError);
    navigation.setParams({ scannedBarcode: undefined, capturedPhotoUri: undefined });
  });

  useEffect(() => {
    if (scannedBarcode ?? capturedPhotoUri) consumeCameraResult();
  }, [scannedBarcode, capturedPhotoUri]);

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      {form.submitCount > 0 && !form.isValid && <Notice tone="error" message={t('validation.checkFields')} />}
      {photoError && form.isValid && (
        <Notice tone="warning" message={`${t('product.photosFailed')} ${getErrorText(photoError)}`} />
      )}
      {form.isSubmitting && photoDraft.uploadPercent !== undefined && (
        <ProgressBar label={t('product.uploadingPhotos')} percent={photoDraft.uploadPercent} />
      )}
      <WriteButton
        label={photoError ? t('common.retry') : t('common.save')}
        isLoading={form.isSubmitting}
        isDisabled={photoDraft.isResizing}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      title={product ? t('product.editTitle') : t('product.newTitle')}
      actions={product && <ProductActions product={product} onDeleted={finishEditing} />}
    >
      <FormLayout footer={footer}>
        <PhotoStrip draft={photoDraft} isLocked={form.isSubmitting} />
        <FormikProvider value={form}>
          <ProductFields product={product} values={values} />
        </FormikProvider>
      </FormLayout>
    </Screen>
  );
};

export const ProductFormScreen = (props: ScreenProps<'ProductForm'>) => {
  const { t } = useTranslation();
  const { productId } = props.route.params;
  const query = useProduct(productId);

  // A row cached before the member could see costs has no cost_price.
  if (productId && query.data?.cost_price === undefined) {
    return (
      <Screen background="surface" title={t('product.editTitle')}>
        <ScrollingContent>
          <QueryFallback query={query} skeleton={[88, 56, 56, 56, 56, 56]} />
        </ScrollingContent>
      </Screen>
    );
  }
  return <ProductForm {...props} product={query.data} />;
};
