import type {AppDependencies} from '@/types/AppDependencies';
import {AccountService} from './AccountService/AccountService';
import {ActivityService} from './ActivityService/ActivityService';
import {AddressService} from './AddressService/AddressService';
import {AuthService} from './AuthService/AuthService';
import {CarpoolService} from './CarpoolService/CarpoolService';
import {ChatService} from './ChatService/ChatService';
import {ConnectionService} from './ConnectionService/ConnectionService';
import {DiscoverService} from './DiscoverService/DiscoverService';
import {GroupService} from './GroupService/GroupService';
import {LinkService} from './LinkService/LinkService';
import {MyActivitiesService} from './MyActivitiesService/MyActivitiesService';
import {NotificationService} from './NotificationService/NotificationService';
import {ParticipationService} from './ParticipationService/ParticipationService';
import {PremiumService} from './PremiumService/PremiumService';
import {ProfileService} from './ProfileService/ProfileService';
import {SafetyService} from './SafetyService/SafetyService';

export interface Services {
  accountService: AccountService;
  activityService: ActivityService;
  addressService: AddressService;
  authService: AuthService;
  carpoolService: CarpoolService;
  chatService: ChatService;
  connectionService: ConnectionService;
  discoverService: DiscoverService;
  groupService: GroupService;
  linkService: LinkService;
  myActivitiesService: MyActivitiesService;
  notificationService: NotificationService;
  participationService: ParticipationService;
  premiumService: PremiumService;
  profileService: ProfileService;
  safetyService: SafetyService;
}

export function createServices({firebase, billing, network, push}: AppDependencies): Services {
  return {
    accountService: new AccountService(firebase),
    activityService: new ActivityService(firebase),
    addressService: new AddressService(firebase),
    authService: new AuthService(firebase),
    carpoolService: new CarpoolService(firebase),
    chatService: new ChatService(firebase),
    connectionService: new ConnectionService(firebase, network),
    discoverService: new DiscoverService(firebase),
    groupService: new GroupService(firebase),
    linkService: new LinkService(push),
    myActivitiesService: new MyActivitiesService(firebase),
    notificationService: new NotificationService(firebase, push),
    participationService: new ParticipationService(firebase),
    premiumService: new PremiumService(firebase, billing),
    profileService: new ProfileService(firebase),
    safetyService: new SafetyService(firebase),
  };
}
