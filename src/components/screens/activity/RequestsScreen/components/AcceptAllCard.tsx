import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import {useActivityAction} from '@/components/screens/activity/hooks/useActivityAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useToast} from '@/hooks/useToast';

export function AcceptAllCard({activityId}: {activityId: string}): ReactElement {
  const {t} = useTranslation();
  const {participationService} = useDependencies();
  const toast = useToast();
  const acceptance = useActivityAction({
    perform: () => participationService.acceptAllParticipations(activityId),
    onSuccess: (count) =>
      count > 0
        ? toast.showSuccess(t('requests.acceptAll.done', {count}))
        : toast.showInfo(t('requests.acceptAll.none')),
  });

  return (
    <Card className="gap-2.5">
      <Button
        variant="highlight"
        size="medium"
        icon="check-all"
        label={t('requests.acceptAll.action')}
        isBusy={acceptance.isPending}
        onPress={acceptance.run}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('requests.acceptAll.hint')}
      </Text>
    </Card>
  );
}
