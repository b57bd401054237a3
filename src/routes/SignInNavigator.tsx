import type {ReactElement} from 'react';
import {DataStatementScreen} from '@/components/screens/legal/DataStatementScreen/DataStatementScreen';
import {SignInCodeScreen} from '@/components/screens/auth/SignInCodeScreen/SignInCodeScreen';
import {SignInEmailScreen} from '@/components/screens/auth/SignInEmailScreen/SignInEmailScreen';
import {TermsScreen} from '@/components/screens/legal/TermsScreen/TermsScreen';
import {WelcomeScreen} from '@/components/screens/auth/WelcomeScreen/WelcomeScreen';
import {usePushTokenDeletion} from '@/hooks/usePushTokenDeletion';
import {NavigationRoot} from './NavigationRoot';
import {HEADERLESS_OPTIONS, Stack, STACK_OPTIONS} from './stack';

export function SignInNavigator(): ReactElement {
  usePushTokenDeletion();

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={HEADERLESS_OPTIONS} />
        <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="DataStatement" component={DataStatementScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
