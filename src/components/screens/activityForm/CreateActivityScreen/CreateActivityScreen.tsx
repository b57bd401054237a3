import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {ActivitySourceLoader} from '../ActivitySourceLoader/ActivitySourceLoader';
import {buildBlankValues, buildTemplateValues} from '../values/defaultValues';
import {CreateActivityForm} from './components/CreateActivityForm';
import {TeamTrainingForm} from './components/TeamTrainingForm';

export function CreateActivityScreen({route}: ScreenProps<'CreateActivity'>): ReactElement {
  const {t} = useTranslation();
  const {templateActivityId, raceActivityId, groupId = null} = route.params ?? {};
  useHeader({
    title: t(raceActivityId ? 'activityForm.teamTraining.title' : 'activityForm.create.title'),
  });

  if (raceActivityId) {
    return (
      <ActivitySourceLoader
        activityId={raceActivityId}
        renderForm={(source) => <TeamTrainingForm source={source} />}
      />
    );
  }
  if (templateActivityId) {
    return (
      <ActivitySourceLoader
        activityId={templateActivityId}
        renderForm={(source) => (
          <CreateActivityForm buildValues={(context) => buildTemplateValues(source, context)} />
        )}
      />
    );
  }
  return (
    <CreateActivityForm buildValues={(context) => ({...buildBlankValues(context), groupId})} />
  );
}
