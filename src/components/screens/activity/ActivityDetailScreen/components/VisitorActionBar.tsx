import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import type {ActivityView} from '../ActivityView';
import {useExitAction} from '../hooks/useExitAction';
import {RequestSheet} from './RequestSheet';

/** For every member who is not accepted. */
export function VisitorActionBar({view: {activity, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();
  const withdrawal = useExitAction('withdraw', activity.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderButton(): ReactElement {
    if (actions.canRequest) {
      return (
        <Button
          label={t('activity.actions.request')}
          onPress={() => setIsSheetOpen(checkOnline())}
        />
      );
    }
    if (actions.canWithdraw) {
      return (
        <Button
          variant="secondary"
          label={t('activity.actions.withdraw')}
          isBusy={withdrawal.isPending}
          onPress={withdrawal.run}
        />
      );
    }
    return (
      <Button
        variant="secondary"
        icon="compass-outline"
        label={t('activity.actions.discover')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true})}
      />
    );
  }

  return (
    <>
      <BottomBar>{renderButton()}</BottomBar>
      <RequestSheet
        activityId={activity.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
