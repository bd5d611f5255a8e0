import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormTextField } from './FormTextField';
import { createNameSchema } from './schemas';
import { useForm } from './useForm';
import { ErrorNotice } from '../components/ErrorNotice';
import { WriteButton } from '../components/WriteButton';
import { useIsOffline } from '../offline/connectivity';

interface NameFormProps {
  label: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
}

/** A one-field form for a sheet. */
export const NameForm = ({ label, initialName = '', onSave }: NameFormProps) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({
    initialValues: { name: initialName },
    schema: object({ name: createNameSchema() }),
    onSubmit: ({ name }) => onSave(name.trim()),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="name"
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isOffline ? undefined : form.submitForm}
      />
      <ErrorNotice error={form.submitError} />
      <WriteButton label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
};
