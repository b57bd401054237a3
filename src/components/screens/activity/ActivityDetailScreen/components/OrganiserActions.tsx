import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import type {ActivityView} from '../ActivityView';
import {useExitAction} from '../hooks/useExitAction';

export function OrganiserActions({view: {activity, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();
  const cancellation = useExitAction('cancel', activity.id);

  function openEditor(): void {
    if (checkOnline()) {
      navigation.navigate('EditActivity', {activityId: activity.id});
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        size="medium"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={openEditor}
        className="flex-1"
      />
      {actions.canCancel && (
        <Button
          variant="danger"
          size="medium"
          icon="calendar-remove-outline"
          label={t('common.cancel')}
          aria-label={t('activity.actions.cancelLabel')}
          isBusy={cancellation.isPending}
          onPress={cancellation.run}
          className="flex-1"
        />
      )}
    </View>
  );
}
