import type {
  NotificationCategory,
  NotificationKind,
} from '@sillage/domain/notifications/notification';
import {getNotificationCategory} from '@sillage/domain/notifications/notificationRouting';
import type {IconName} from '@/components/blocks/Icon/Icon';
import type {ColorToken} from '@/theme/colors';

interface Appearance {
  icon: IconName;
  color: ColorToken;
}

const MODERATION: Appearance = {icon: 'shield-alert-outline', color: 'danger'};

const BY_CATEGORY: Record<NotificationCategory, Appearance> = {
  requests: {icon: 'account-remove-outline', color: 'other'},
  changes: {icon: 'calendar-remove-outline', color: 'danger'},
  reminders: {icon: 'alarm', color: 'warning'},
  messages: {icon: 'chat-outline', color: 'other'},
  carpool: {icon: 'car-outline', color: 'bike'},
  groups: {icon: 'account-group-outline', color: 'skate'},
};

const BY_KIND: Partial<Record<NotificationKind, Appearance>> = {
  requestReceived: {icon: 'account-clock-outline', color: 'run'},
  requestAccepted: {icon: 'check-circle-outline', color: 'success'},
  activityEdited: {icon: 'calendar-edit', color: 'warning'},
  minimumNotReached: {icon: 'account-alert-outline', color: 'warning'},
};

export function getNotificationAppearance(kind: NotificationKind): Appearance {
  const category = getNotificationCategory(kind);
  return BY_KIND[kind] ?? (category ? BY_CATEGORY[category] : MODERATION);
}
