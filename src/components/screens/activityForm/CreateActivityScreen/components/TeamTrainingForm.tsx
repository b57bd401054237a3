import {isChatWritable} from '@sillage/domain/activities/schedule';
import {getActivityLink} from '@sillage/domain/links/paths';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useDependencies} from '@/hooks/useDependencies';
import {useSendMessage} from '@/hooks/useSendMessage';
import {type ActivitySource, buildTeamTrainingValues} from '../../values/defaultValues';
import {CreateActivityForm} from './CreateActivityForm';

export function TeamTrainingForm({source}: {source: ActivitySource}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const requestConfirmation = useConfirmation();
  const race = source.activity;
  const sendMessage = useSendMessage({threadType: 'activity', threadId: race.id});
  const title = t('activityForm.teamTraining.defaultTitle', {race: race.raceName ?? race.title});

  async function offerChatPost(activityId: string): Promise<void> {
    if (!source.details || !isChatWritable(race, clock.getNow())) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('activityForm.teamTraining.post.title'),
      message: t('activityForm.teamTraining.post.message'),
      confirmLabel: t('activityForm.teamTraining.post.confirm'),
      cancelLabel: t('activityForm.teamTraining.post.cancel'),
    });
    if (isConfirmed) {
      sendMessage.run(getActivityLink(activityId));
    }
  }

  return (
    <CreateActivityForm
      buildValues={(context) => buildTeamTrainingValues(source, context, title)}
      onPublished={offerChatPost}
    />
  );
}
