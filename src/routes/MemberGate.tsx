import type {User} from '@sillage/domain/users/user';
import {type ReactElement, useState} from 'react';
import {PROFILE_KEY} from '@/cache/queryKeys';
import {LaunchScreen} from '@/components/screens/common/LaunchScreen/LaunchScreen';
import {ProfileSetupScreen} from '@/components/screens/profile/ProfileSetupScreen/ProfileSetupScreen';
import {useDependencies} from '@/hooks/useDependencies';
import {useLiveQuery} from '@/hooks/useLiveQuery';
import {useUserId} from '@/hooks/useUserId';
import {MemberNavigator} from './MemberNavigator';
import {NavigationRoot} from './NavigationRoot';
import {HEADERLESS_OPTIONS, Stack} from './stack';

/** Keeps the profile live, and leads to its setup while there is none. */
export function MemberGate(): ReactElement {
  const {profileService} = useDependencies();
  const userId = useUserId();
  const profileQuery = useLiveQuery<User | null>({
    queryKey: PROFILE_KEY,
    subscribe: (observer) => profileService.watchProfile(userId, observer),
  });
  // Account deletion erases the profile before it signs out; that must not open the setup.
  const [hasProfile, setHasProfile] = useState(false);
  if (profileQuery.data && !hasProfile) {
    setHasProfile(true);
  }

  if (hasProfile) {
    return <MemberNavigator />;
  }
  if (profileQuery.data === undefined) {
    return <LaunchScreen profileQuery={profileQuery} />;
  }
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={HEADERLESS_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
