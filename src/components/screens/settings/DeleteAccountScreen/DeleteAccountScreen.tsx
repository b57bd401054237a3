import {noop} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {Text} from '@/components/blocks/Text/Text';
import {usePremiumStatus} from '@/components/screens/premium/hooks/usePremiumStatus';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useHeader} from '@/hooks/useHeader';
import {useSignOut} from '@/hooks/useSignOut';
import {getErrorReason} from '@/utils/errors/readError';

const EFFECTS = [
  {name: 'profile', icon: 'account-remove-outline'},
  {name: 'activities', icon: 'calendar-remove-outline'},
  {name: 'groups', icon: 'account-group-outline'},
  {name: 'messages', icon: 'message-outline'},
] as const;

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {accountService} = useDependencies();
  const {openStorePage} = usePremiumStatus();
  const signOut = useSignOut();
  const [shouldEraseMessages, setShouldEraseMessages] = useState(false);
  const deletion = useAction({
    getConfirmation: () => ({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    }),
    perform: () => accountService.deleteAccount(shouldEraseMessages),
    successMessage: t('settings.deletion.done'),
    onSuccess: () => signOut.run(),
    onError: noop,
  });
  const isBusy = deletion.isPending || signOut.isPending;
  useHeader({title: t('settings.deletion.title')});

  return (
    <Screen>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
        <View className="gap-1 pb-1">
          <Text role="heading" variant="heading">
            {t('settings.deletion.heading')}
          </Text>
          <Text color="muted">{t('settings.deletion.introduction')}</Text>
        </View>
        <Banner
          tone="warning"
          message={t('settings.deletion.subscription')}
          action={{label: t('settings.deletion.manageSubscription'), onPress: openStorePage}}
        />
        <RowGroup>
          {EFFECTS.map(({name, icon}) => (
            <Row
              key={name}
              icon={icon}
              title={t(`settings.deletion.effects.${name}.title`)}
              subtitle={t(`settings.deletion.effects.${name}.description`)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <SwitchRow
            icon="eraser"
            title={t('settings.deletion.eraseMessages')}
            value={shouldEraseMessages}
            isDisabled={isBusy}
            onChange={setShouldEraseMessages}
          />
        </RowGroup>
      </ScrollView>
      <BottomBar>
        {deletion.error && (
          <FieldError
            message={t('settings.deletion.failed', {
              cause: t(`errors.${getErrorReason(deletion.error)}`),
            })}
          />
        )}
        <Button
          variant="destructive"
          label={t(isBusy ? 'settings.deletion.pending' : 'settings.deletion.submit')}
          isBusy={isBusy}
          onPress={deletion.run}
        />
      </BottomBar>
    </Screen>
  );
}
