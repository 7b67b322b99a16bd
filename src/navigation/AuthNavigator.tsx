import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MailedCodeScreen } from '../screens/auth/MailedCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { navigationTheme, screenOptions } from './options';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordRecovery" component={MailedCodeScreen} />
        <Stack.Screen name="SignUp" component={MailedCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
