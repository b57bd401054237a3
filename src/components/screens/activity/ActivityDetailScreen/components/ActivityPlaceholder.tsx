import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@sillage/domain/activities/activity';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '@/components/blocks/Card/Card';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';
import {ActivityNotFound} from '@/components/screens/common/ActivityNotFound/ActivityNotFound';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {LiveQuery} from '@/hooks/useLiveQuery';
import {getErrorReason} from '@/utils/errors/readError';
import {FloatingHeader} from './FloatingHeader';
import {MAP_HEIGHT, MAP_OVERLAP} from './MeetingMap';

function ActivitySkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden">
      <View className="bg-field" style={{height: insets.top + MAP_HEIGHT}} />
      <View className="gap-3 rounded-t-[22px] bg-canvas p-4" style={{marginTop: -MAP_OVERLAP}}>
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-6 w-2/5 rounded-full" />
          <Skeleton className="h-8 w-4/5" />
          <Card className="flex-row gap-6">
            <Skeleton className="h-12 flex-1" />
            <Skeleton className="h-12 flex-1" />
            <Skeleton className="h-12 flex-1" />
          </Card>
        </SkeletonGroup>
        <RowSkeleton />
      </View>
    </View>
  );
}

function MembersOnlyState({groupId}: {groupId: string | null}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const action = groupId
    ? {
        label: t('activity.membersOnly.openGroup'),
        onPress: () => navigation.navigate('Group', {groupId}, {pop: true}),
      }
    : {
        label: t('activity.membersOnly.browseGroups'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Groups'}, {pop: true}),
      };
  return (
    <LockedState
      title={t('activity.membersOnly.title')}
      message={t('activity.membersOnly.message')}
      action={action}
    />
  );
}

interface ActivityPlaceholderProps {
  query: LiveQuery<Activity | null>;
  groupId: string | null;
}

/** The screen without an activity: loading, offline, failed, missing or members-only. */
export function ActivityPlaceholder({query, groupId}: ActivityPlaceholderProps): ReactElement {
  function renderState(): ReactElement {
    if (query.data === null) {
      return <ActivityNotFound />;
    }
    if (getErrorReason(query.error) === 'not_allowed') {
      return <MembersOnlyState groupId={groupId} />;
    }
    return <QueryPlaceholder query={query} skeleton={<ActivitySkeleton />} />;
  }

  return (
    <Screen edges={['bottom']}>
      <FloatingHeader />
      {renderState()}
    </Screen>
  );
}
