import type { Product } from '@tendero/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildProductInput,
  createProductSchema,
  getChangedFields,
  getProductValues,
  type ProductValues,
} from './productValues';
import { usePhotoDraft } from './usePhotoDraft';
import { useFormats } from '../../format/FormatsProvider';
import { useForm } from '../../forms/useForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import { useCreateProduct, useUpdateProduct } from '../../queries/products';

interface ProductFormOptions {
  product: Product | undefined;
  initialCategoryId: string | undefined;
  onCreated: (product: Product) => void;
}

/**
 * The form holds only the user's edits, over the product's live values. An untouched field therefore follows the
 * server and is never sent back, so a rename cannot undo a sale made while the form was open.
 */
export const useProductForm = ({ product, initialCategoryId, onCreated }: ProductFormOptions) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { showSuccess } = useFeedback();
  const createProduct = useCreateProduct();
  const updateProduct = useUpdateProduct();
  const photoDraft = usePhotoDraft(product?.photos);
  const [photoError, setPhotoError] = useState<Error | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  const storedValues = getProductValues(product, formats);
  const baseValues = product ? storedValues : { ...storedValues, category_id: initialCategoryId ?? null };

  const saveFields = async (edits: Partial<ProductValues>): Promise<Product> => {
    const input = buildProductInput({ ...baseValues, ...edits }, formats);
    if (!product) return createProduct.mutateAsync(input, { onSuccess: onCreated });
    const changes = getChangedFields(input, product);
    return Object.keys(changes).length > 0 ? updateProduct.mutateAsync({ id: product.id, changes }) : product;
  };

  const finishEditing = (message: string): void => {
    showSuccess(message);
    setIsFinished(true);
  };

  const form = useForm<Partial<ProductValues>>({
    initialValues: {},
    fallbackValues: baseValues,
    schema: createProductSchema(formats),
    onSubmit: async (edits, { setValues }) => {
      setPhotoError(null);
      const savedProduct = await saveFields(edits);
      await setValues({}, false);
      await photoDraft.savePhotos(savedProduct).then(() => finishEditing(t('product.saved')), setPhotoError);
    },
  });

  const values: ProductValues = { ...baseValues, ...form.values };
  const hasEdits = JSON.stringify(values) !== JSON.stringify(baseValues);
  useDiscardConfirmation({ hasChanges: hasEdits || photoDraft.hasChanges, isFinished });

  return { form, values, photoDraft, photoError, finishEditing };
};
