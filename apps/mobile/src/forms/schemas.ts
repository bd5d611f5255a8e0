import { t } from 'i18next';
import { string } from 'yup';

import { countCharacters } from '../format/text';

export const createTextSchema = (maxLength: number) =>
  string().test('length', t('validation.tooLong', { maxLength }), (text = '') => countCharacters(text) <= maxLength);

export const createNameSchema = () => createTextSchema(80).trim().required(t('validation.nameRequired'));

export const createEmailSchema = () =>
  string().trim().required(t('validation.emailRequired')).email(t('validation.emailInvalid'));
