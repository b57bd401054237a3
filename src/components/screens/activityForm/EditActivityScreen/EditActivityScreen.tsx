import {getChangeRefusal} from '@sillage/domain/activities/activityRules';
import type {ErrorReason} from '@sillage/domain/callables/refusal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {useHeader} from '@/hooks/useHeader';
import {useNow} from '@/hooks/useNow';
import {useUserId} from '@/hooks/useUserId';
import type {ScreenProps} from '@/routes/routeParams';
import {ActivitySourceLoader} from '../ActivitySourceLoader/ActivitySourceLoader';
import type {ActivitySource} from '../values/defaultValues';
import {EditActivityForm} from './components/EditActivityForm';

export function EditActivityScreen({route, navigation}: ScreenProps<'EditActivity'>): ReactElement {
  const {t} = useTranslation();
  const userId = useUserId();
  const now = useNow();
  useHeader({title: t('activityForm.edit.title')});

  function renderLockedState(reason: ErrorReason): ReactElement {
    return (
      <Screen edges={['bottom']}>
        <LockedState
          title={t('activityForm.edit.locked')}
          message={t(`errors.${reason}`)}
          action={{label: t('common.back'), onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }

  function renderForm({activity, details}: ActivitySource): ReactElement {
    if (details?.organiserId !== userId) {
      return renderLockedState('not_allowed');
    }
    const refusal = getChangeRefusal(activity, now);
    return refusal ? (
      renderLockedState(refusal)
    ) : (
      <EditActivityForm activity={activity} details={details} />
    );
  }

  return <ActivitySourceLoader activityId={route.params.activityId} renderForm={renderForm} />;
}
