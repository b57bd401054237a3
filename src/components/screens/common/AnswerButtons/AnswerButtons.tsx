import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import type {Action} from '@/hooks/useAction';

interface AnswerButtonsProps {
  /** The requester's alias, for screen readers. */
  alias: string;
  acceptance: Action;
  refusal: Action;
  canAccept: boolean;
}

export function AnswerButtons({
  alias,
  acceptance,
  refusal,
  canAccept,
}: AnswerButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        size="medium"
        label={t('common.refuse')}
        aria-label={t('requests.refuseLabel', {alias})}
        isBusy={refusal.isPending}
        isDisabled={acceptance.isPending}
        onPress={refusal.run}
        className="flex-1"
      />
      <Button
        size="medium"
        label={t('common.accept')}
        aria-label={t('requests.acceptLabel', {alias})}
        isBusy={acceptance.isPending}
        isDisabled={!canAccept || refusal.isPending}
        onPress={acceptance.run}
        className="flex-1"
      />
    </View>
  );
}
