import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Discover: undefined;
  MyActivities: undefined;
  Groups: undefined;
  Profile: undefined;
};

export type PremiumReason = 'activityLimit' | 'groupCreation';

export type StackParams = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: {email: string};
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Inbox: undefined;

  ActivityDetail: {activityId: string};
  /** Prefilled from an activity to propose again, from a race to train for, or with a group. */
  CreateActivity:
    {templateActivityId?: string; raceActivityId?: string; groupId?: string} | undefined;
  EditActivity: {activityId: string};
  Requests: {activityId: string};
  Participants: {activityId: string};
  ActivityChat: {activityId: string};
  Carpool: {activityId: string};
  /** With `offerId`, it edits that offer. */
  CarpoolOffer: {activityId: string; offerId?: string};

  Group: {groupId: string};
  GroupChat: {groupId: string};
  GroupRequests: {groupId: string};
  CreateGroup: undefined;
  EditGroup: {groupId: string};

  Premium: {reason?: PremiumReason} | undefined;
  EditProfile: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  Terms: undefined;
  DataStatement: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges declarations.
    interface RootParamList extends StackParams {}
  }
}
