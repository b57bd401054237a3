import type {LinkingOptions} from '@react-navigation/native';
import {LINK_PREFIX} from '@sillage/domain/links/paths';
import type {LinkService} from '@/services/LinkService/LinkService';
import type {StackParams} from './routeParams';

/** One path segment that is safe as a Firestore document id. */
const ID = '([A-Za-z0-9][A-Za-z0-9_-]*)';
const ACTIVITY_PATH = `activities/:activityId${ID}`;
const GROUP_PATH = `groups/:groupId${ID}`;

export function createLinking(linkService: LinkService): LinkingOptions<StackParams> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: () => linkService.takePendingUrl(),
    subscribe: (listener) => linkService.watchUrls(listener),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Discover: '',
            MyActivities: 'my-activities',
            Groups: 'groups',
            Profile: 'profile',
          },
        },
        Inbox: 'inbox',
        ActivityDetail: ACTIVITY_PATH,
        Requests: `${ACTIVITY_PATH}/requests`,
        ActivityChat: `${ACTIVITY_PATH}/chat`,
        Carpool: `${ACTIVITY_PATH}/carpool`,
        Group: GROUP_PATH,
        GroupRequests: `${GROUP_PATH}/requests`,
        GroupChat: `${GROUP_PATH}/chat`,
      },
    },
  };
}
