import './pluralRules';
import { leftToRight } from '@rovedesk/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use({ type: 'postProcessor', name: 'leftToRight', process: leftToRight });
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  showSupportNotice: false,
  postProcess: 'leftToRight',
  // React renders text as text.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18next;
