import {
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
  useFormik,
  validateYupSchema,
  yupToFormErrors,
} from 'formik';
import { useRef, useState } from 'react';
import type { AnyObjectSchema } from 'yup';

import { getFieldErrorTexts } from '../i18n/errorText';

interface FormOptions<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** A rejection is shown: beside the fields that the server refused, or else as `submitError`. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => Promise<unknown>;
  /** Validated in place of any value that the form does not have. */
  fallbackValues?: Values;
}

export const useForm = <Values extends FormikValues>(options: FormOptions<Values>) => {
  const { initialValues, schema, onSubmit, fallbackValues } = options;
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const pendingSubmission = useRef<Promise<void>>(null);

  const formik = useFormik<Values>({
    initialValues,
    // Validating on blur would erase the server's field errors before the value changes.
    validateOnBlur: false,
    validate: (values) => validateYupSchema({ ...fallbackValues, ...values }, schema).then(() => ({}), yupToFormErrors),
    onSubmit: async (values, helpers) => {
      setSubmitError(null);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        const fieldErrors = getFieldErrorTexts(error);
        helpers.setErrors(fieldErrors as FormikErrors<Values>);
        if (!Object.keys(fieldErrors).some((name) => name in schema.fields)) setSubmitError(error as Error);
      }
    },
  });

  // The keyboard's return key and the button can both submit.
  const submitForm = (): Promise<void> => {
    pendingSubmission.current ??= formik.submitForm().finally(() => (pendingSubmission.current = null));
    return pendingSubmission.current;
  };

  return { ...formik, submitForm, submitError };
};
