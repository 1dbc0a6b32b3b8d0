import i18next from 'i18next';

import { englishTexts } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: englishTexts } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders no HTML, so escaping would show entities to the rider.
  interpolation: { escapeValue: false },
});

export const { t } = i18next;
