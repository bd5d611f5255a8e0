import type { Schemas } from '@tendero/api';
import { Button, SelectField } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { TitledSheet } from '../../../components/TitledSheet';
import { joinDetails } from '../../../format/text';
import { FormTextField } from '../../../forms/FormTextField';
import { createTextSchema } from '../../../forms/schemas';
import { useForm } from '../../../forms/useForm';

const MAX_ADDRESS_LENGTH = 400;
const MAX_NOTES_LENGTH = 500;

export type DeliveryDetails = Required<Pick<Schemas['SaleRequest'], 'delivery_address' | 'notes'>>;

interface DeliveryDetailsProps {
  details: DeliveryDetails;
  onChange: (details: DeliveryDetails) => void;
}

const DeliveryDetailsForm = ({ details, onChange }: DeliveryDetailsProps) => {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: details,
    schema: object({
      delivery_address: createTextSchema(MAX_ADDRESS_LENGTH),
      notes: createTextSchema(MAX_NOTES_LENGTH),
    }),
    onSubmit: async (values) => onChange(values),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField name="delivery_address" label={t('sale.otherAddress')} enterKeyHint="done" />
      <FormTextField name="notes" label={t('sale.notes')} enterKeyHint="done" />
      <Button label={t('common.done')} onPress={form.submitForm} />
    </FormikProvider>
  );
};

export const DeliveryDetailsField = ({ details, onChange }: DeliveryDetailsProps) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = joinDetails(details.delivery_address.trim() || t('sale.customerAddress'), details.notes.trim());

  const handleChange = (newDetails: DeliveryDetails) => {
    onChange(newDetails);
    setIsSheetOpen(false);
  };

  return (
    <>
      <SelectField
        icon="pencil-outline"
        label={t('sale.deliveryDetails')}
        value={summary}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TitledSheet
          title={t('sale.deliveryDetails')}
          subtitle={t('sale.addressHint')}
          onClose={() => setIsSheetOpen(false)}
        >
          <DeliveryDetailsForm details={details} onChange={handleChange} />
        </TitledSheet>
      )}
    </>
  );
};
