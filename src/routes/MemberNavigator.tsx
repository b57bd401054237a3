import {type ReactElement, useMemo} from 'react';
import {ActivityChatScreen} from '@/components/screens/chat/ActivityChatScreen/ActivityChatScreen';
import {ActivityDetailScreen} from '@/components/screens/activity/ActivityDetailScreen/ActivityDetailScreen';
import {BlockedMembersScreen} from '@/components/screens/settings/BlockedMembersScreen/BlockedMembersScreen';
import {CarpoolOfferScreen} from '@/components/screens/carpool/CarpoolOfferScreen/CarpoolOfferScreen';
import {CarpoolScreen} from '@/components/screens/carpool/CarpoolScreen/CarpoolScreen';
import {CreateActivityScreen} from '@/components/screens/activityForm/CreateActivityScreen/CreateActivityScreen';
import {CreateGroupScreen} from '@/components/screens/groups/CreateGroupScreen/CreateGroupScreen';
import {CreditsScreen} from '@/components/screens/legal/CreditsScreen/CreditsScreen';
import {DataStatementScreen} from '@/components/screens/legal/DataStatementScreen/DataStatementScreen';
import {DeleteAccountScreen} from '@/components/screens/settings/DeleteAccountScreen/DeleteAccountScreen';
import {EditActivityScreen} from '@/components/screens/activityForm/EditActivityScreen/EditActivityScreen';
import {EditGroupScreen} from '@/components/screens/groups/EditGroupScreen/EditGroupScreen';
import {EditProfileScreen} from '@/components/screens/profile/EditProfileScreen/EditProfileScreen';
import {GroupChatScreen} from '@/components/screens/chat/GroupChatScreen/GroupChatScreen';
import {GroupRequestsScreen} from '@/components/screens/groups/GroupRequestsScreen/GroupRequestsScreen';
import {GroupScreen} from '@/components/screens/groups/GroupScreen/GroupScreen';
import {InboxScreen} from '@/components/screens/notifications/InboxScreen/InboxScreen';
import {NotificationSettingsScreen} from '@/components/screens/settings/NotificationSettingsScreen/NotificationSettingsScreen';
import {ParticipantsScreen} from '@/components/screens/activity/ParticipantsScreen/ParticipantsScreen';
import {PremiumScreen} from '@/components/screens/premium/PremiumScreen/PremiumScreen';
import {RequestsScreen} from '@/components/screens/activity/RequestsScreen/RequestsScreen';
import {SettingsScreen} from '@/components/screens/settings/SettingsScreen/SettingsScreen';
import {TermsScreen} from '@/components/screens/legal/TermsScreen/TermsScreen';
import {useActivitySync} from '@/hooks/useActivitySync';
import {useDependencies} from '@/hooks/useDependencies';
import {useEntitlementSync} from '@/hooks/useEntitlementSync';
import {useLocaleSync} from '@/hooks/useLocaleSync';
import {usePushRegistration} from '@/hooks/usePushRegistration';
import {createLinking} from './createLinking';
import {NavigationRoot} from './NavigationRoot';
import {FORM_OPTIONS, HEADERLESS_OPTIONS, renderKeyedScreen, Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

export function MemberNavigator(): ReactElement {
  const {linkService} = useDependencies();
  const linking = useMemo(() => createLinking(linkService), [linkService]);
  useActivitySync();
  useLocaleSync();
  usePushRegistration();
  useEntitlementSync();

  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderKeyedScreen}>
        <Stack.Group screenOptions={HEADERLESS_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
          <Stack.Screen name="Group" component={GroupScreen} />
          <Stack.Screen
            name="Premium"
            component={PremiumScreen}
            options={{animation: 'slide_from_bottom'}}
          />
        </Stack.Group>
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="CreateActivity" component={CreateActivityScreen} />
          <Stack.Screen name="EditActivity" component={EditActivityScreen} />
          <Stack.Screen name="CarpoolOffer" component={CarpoolOfferScreen} />
          <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
          <Stack.Screen name="EditGroup" component={EditGroupScreen} />
        </Stack.Group>
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="Participants" component={ParticipantsScreen} />
        <Stack.Screen name="ActivityChat" component={ActivityChatScreen} />
        <Stack.Screen name="Carpool" component={CarpoolScreen} />
        <Stack.Screen name="GroupChat" component={GroupChatScreen} />
        <Stack.Screen name="GroupRequests" component={GroupRequestsScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="DataStatement" component={DataStatementScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
