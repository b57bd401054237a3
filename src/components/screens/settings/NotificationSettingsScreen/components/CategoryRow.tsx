import type {NotificationCategory} from '@sillage/domain/notifications/notification';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useProfile} from '@/hooks/useProfile';
import {useShowError} from '@/hooks/useShowError';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  requests: 'account-plus-outline',
  changes: 'calendar-edit',
  reminders: 'alarm',
  messages: 'message-outline',
  carpool: 'car-outline',
  groups: 'account-group-outline',
};

export function CategoryRow({category}: {category: NotificationCategory}): ReactElement {
  const {t} = useTranslation();
  const {profileService} = useDependencies();
  const showError = useShowError();
  const profile = useProfile();
  const storedValue = !profile.mutedCategories.includes(category);
  // The profile holds only confirmed writes, and the switch must move at once.
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);
  if (optimisticValue === storedValue) {
    setOptimisticValue(null);
  }

  const saving = useAction({
    perform(isEnabled: boolean) {
      setOptimisticValue(isEnabled);
      return profileService.setCategoryMuted(profile.id, category, !isEnabled);
    },
    onError(error) {
      setOptimisticValue(null);
      showError(error);
    },
  });

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`settings.notifications.categories.${category}.title`)}
      subtitle={t(`settings.notifications.categories.${category}.description`)}
      value={optimisticValue ?? storedValue}
      onChange={saving.run}
    />
  );
}
