import { Platform } from 'react-native';

/** A browser's screen reader picks its voice from the page's language. */
export function declareLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
