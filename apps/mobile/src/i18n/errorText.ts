/** Chooses the user's text for an API error by its code. The server's `detail` is for developers. */
import { ApiError, isOutageError } from '@tendero/api';
import { t } from 'i18next';

import { en } from './en';

const isKeyOf = <Texts extends object>(texts: Texts, key: string): key is string & keyof Texts => key in texts;

/** Returns the text for each refused field, by the field's name in the API. */
export const getFieldErrorTexts = (error: unknown): Record<string, string> => {
  const fields = error instanceof ApiError ? error.fields : {};
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, [firstError]]) => {
      const code = firstError?.code ?? '';
      return [fieldName, t(`fieldErrors.${isKeyOf(en.fieldErrors, code) ? code : 'invalid'}`)];
    }),
  );
};

export const getErrorText = (error: unknown): string => {
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (isOutageError(error)) return t('errors.unreachable');
  if (error.code === 'throttled') {
    return t('tooManyAttempts', { count: Math.max(1, Math.ceil(error.retryAfterSeconds / 60)) });
  }
  const [firstFieldText] = Object.values(getFieldErrorTexts(error));
  return firstFieldText ?? t(`errors.${isKeyOf(en.errors, error.code) ? error.code : 'unexpected'}`);
};
