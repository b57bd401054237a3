import type {Group} from '@sillage/domain/groups/group';
import type {IconName} from '@/components/blocks/Icon/Icon';

export const GROUP_KIND_ICONS: Record<Group['kind'], IconName> = {
  club: 'shield-star-outline',
  association: 'handshake-outline',
  hiking: 'hiking',
  other: 'account-group-outline',
};
