import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import en from './en.json';
import es from './es.json';

const resources = { en: { translation: en }, es: { translation: es } };

export const language =
  getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en';

const i18n = createInstance();
i18n.init({
  resources,
  lng: language,
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
