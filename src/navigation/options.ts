import { DefaultTheme, type Theme } from '@react-navigation/native';

import { colors } from '../styles/theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

/** Each screen draws its own header with the UI kit's Screen. */
export const screenOptions = { headerShown: false };
