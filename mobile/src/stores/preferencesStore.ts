import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';
import { setLanguage } from '../i18n/i18n';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from '../services/preferences';

export const usePreferencesStore = create(() => DEFAULT_PREFERENCES);

async function apply(preferences: Partial<Preferences>): Promise<void> {
  usePreferencesStore.setState(preferences);
  const { theme, language } = usePreferencesStore.getState();
  // What the system draws, such as its time picker and share sheet, then matches the app.
  if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  await setLanguage(language);
}

export async function restorePreferences(): Promise<void> {
  await apply(await readPreferences());
}

export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  await apply(change);
  await writePreferences(usePreferencesStore.getState());
}
