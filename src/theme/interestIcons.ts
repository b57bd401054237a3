import {isInterestId, type InterestId} from '@sillage/domain/activities/interests';
import type {IconName} from '@/components/blocks/Icon/Icon';

const INTEREST_ICONS: Record<InterestId, IconName> = {
  ecoRunning: 'recycle',
  nature: 'leaf',
  canicross: 'dog-side',
  photography: 'camera-outline',
  tourism: 'binoculars',
  heritage: 'castle',
};

export function getInterestIcon(interest: string): IconName {
  return isInterestId(interest) ? INTEREST_ICONS[interest] : 'tag-outline';
}
