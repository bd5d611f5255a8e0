import type { Business, Language } from '@tendero/api';
import { createContext, type PropsWithChildren, useMemo } from 'react';

import { createDateFormats } from './dates';
import { createNumberFormats } from './numbers';
import { useMembership } from '../auth/membership';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useLanguage } from '../i18n/language';

const createFormats = (language: Language, business: Business) => ({
  ...createNumberFormats(`${language}-${business.country}`, business.currency),
  ...createDateFormats(language, business.utc_offset_minutes),
});

export type Formats = ReturnType<typeof createFormats>;

const FormatsContext = createContext<Formats | null>(null);

/** Formats values for the app's language and the business's country, currency and time zone. */
export const useFormats = (): Formats => useRequiredContext(FormatsContext, 'FormatsProvider');

export const FormatsProvider = ({ children }: PropsWithChildren) => {
  const language = useLanguage();
  const { business } = useMembership();
  const formats = useMemo(() => createFormats(language, business), [language, business]);
  return <FormatsContext value={formats}>{children}</FormatsContext>;
};
