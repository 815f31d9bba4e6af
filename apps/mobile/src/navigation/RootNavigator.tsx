import { SignInScreen } from '../features/auth';
import { useStoredSession } from '../stores/sessionLifecycle';
import { AccountNavigator } from './AccountNavigator';
import { RootStack, Stack } from './RootStack';

export function RootNavigator() {
  const session = useStoredSession();
  if (session === undefined) return null;
  if (session) return <AccountNavigator key={session.accountId} />;
  return (
    <RootStack initialRouteName="SignIn">
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </RootStack>
  );
}
