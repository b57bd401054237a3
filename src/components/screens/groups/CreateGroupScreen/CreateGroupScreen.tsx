import {isPremium} from '@sillage/domain/premium/subscription';
import {randomUUID} from 'expo-crypto';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {useDependencies} from '@/hooks/useDependencies';
import {useHeader} from '@/hooks/useHeader';
import {useNow} from '@/hooks/useNow';
import {useProfile} from '@/hooks/useProfile';
import type {ScreenProps} from '@/routes/routeParams';
import {GroupForm} from '../GroupForm/GroupForm';

export function CreateGroupScreen({navigation}: ScreenProps<'CreateGroup'>): ReactElement {
  const {t} = useTranslation();
  const {groupService} = useDependencies();
  const hasPremium = isPremium(useProfile(), useNow());
  const [groupId] = useState(() => randomUUID());
  useHeader({title: t('groups.form.createTitle')});

  return (
    <GroupForm
      defaultValues={{
        groupId,
        name: '',
        kind: 'club',
        areaLabel: '',
        lat: undefined,
        lon: undefined,
        description: '',
      }}
      submitLabel={t('groups.form.create')}
      successMessage={t('groups.form.created')}
      save={(input) => groupService.createGroup(input)}
      onSaved={() => navigation.replace('Group', {groupId})}
      notice={
        !hasPremium && (
          <Banner
            tone="highlight"
            message={t('groups.form.premiumNotice')}
            onPress={() => navigation.navigate('Premium', {reason: 'groupCreation'})}
          />
        )
      }
    />
  );
}
