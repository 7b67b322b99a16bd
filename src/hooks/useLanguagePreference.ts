import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { getDeviceLanguage, i18n } from '../i18n';
import { usePreferencesStore } from '../store/preferencesStore';

/** Keeps the app's language equal to the choice in Settings, or to the device's language. */
export function useLanguagePreference(): void {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLocales = useLocales();
  const language = preference === 'system' ? getDeviceLanguage(deviceLocales) : preference;
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
