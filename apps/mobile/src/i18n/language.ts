import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@tendero/api';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_KEY = 'language';

const resolveLanguage = (languageCode: string | null | undefined): Language => (languageCode === 'es' ? 'es' : 'en');

/** Starts in the language chosen in Profile, or else in the phone's. */
export const initializeI18n = async (): Promise<void> => {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  await i18next.use(initReactI18next).init({
    lng: resolveLanguage(storedLanguage ?? getLocales()[0]?.languageCode),
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
};

export const setLanguage = async (language: Language): Promise<void> => {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
};

export const useLanguage = (): Language => resolveLanguage(useTranslation().i18n.language);
