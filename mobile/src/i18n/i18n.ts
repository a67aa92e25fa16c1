import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@charity/rules/format';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';
import { declareLanguage } from './pageLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function deviceLanguage(): Language {
  const preferred = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return preferred[0] ?? 'en';
}

/** Each area words its own refusals; they are looked up together, by code. */
function bundle(areas: Record<string, { errors?: object; [key: string]: unknown }>) {
  const errors = Object.values(areas).reduce((all, area) => ({ ...all, ...area.errors }), {});
  return { translation: { ...areas, errors } };
}

const defaultVariables = { operator: en.common.appName };

export const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);

void i18n.use(initReactI18next).init({
  resources: { en: bundle(en), fr: bundle(fr) },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text.
  interpolation: { escapeValue: false, defaultVariables },
  parseMissingKeyHandler: (key, defaultValue) => defaultValue ?? textForUnknown(key),
  react: { bindI18n: 'languageChanged operatorNamed' },
});

/** Keys are type-checked, so a missing one names a value from a newer server. Its group may have an `unknown`. */
function textForUnknown(key: string): string {
  const ofGroup: unknown = i18n.getResource(i18n.language, 'translation', key.replace(/[^.]*$/, 'unknown'));
  return typeof ofGroup === 'string' ? ofGroup : i18n.t('common.unknown');
}

export function nameOperator(name: string): void {
  defaultVariables.operator = name;
  i18n.emit('operatorNamed');
}

export const currentLanguage = () => i18n.language as Language;

export async function setLanguage(choice: Language | 'system'): Promise<void> {
  await i18n.changeLanguage(choice === 'system' ? deviceLanguage() : choice);
}
