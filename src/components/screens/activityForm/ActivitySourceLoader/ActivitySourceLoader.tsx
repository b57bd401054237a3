import {useNavigation} from '@react-navigation/native';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import type {ActivitySource} from '../values/defaultValues';
import {FormSkeleton} from './FormSkeleton';

interface ActivitySourceLoaderProps {
  activityId: string;
  renderForm: (source: ActivitySource) => ReactElement;
}

/** Waits for the activity that prefills the form, and for its meeting point if that is readable. */
export function ActivitySourceLoader({
  activityId,
  renderForm,
}: ActivitySourceLoaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activityQuery, participationQuery, details} = useActivityAccess(activityId);
  const activity = activityQuery.data;
  const participation = participationQuery.data;

  if (activity && participation !== undefined && (details || !isAccepted(participation))) {
    return renderForm({activity, details});
  }
  return (
    <Screen edges={['bottom']}>
      {activity === null ? (
        <NotFoundState
          title={t('activityForm.notFound')}
          message={t('errors.not_found')}
          action={{label: t('common.back'), onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryPlaceholder
          query={participationQuery.error ? participationQuery : activityQuery}
          skeleton={<FormSkeleton />}
        />
      )}
    </Screen>
  );
}
