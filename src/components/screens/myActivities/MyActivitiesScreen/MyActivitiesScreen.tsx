import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {InboxButton} from '@/components/screens/notifications/InboxButton/InboxButton';
import {useMyActivities} from '@/hooks/useMyActivities';
import type {MyActivitiesSection} from '@/services/MyActivitiesService/MyActivitiesService';
import {MyActivityList} from './components/MyActivityList';

const SECTIONS: MyActivitiesSection[] = ['organised', 'joined', 'pending'];

export function MyActivitiesScreen(): ReactElement {
  const {t} = useTranslation();
  const organisedCount = useMyActivities('organised', 'upcoming').data?.length;
  const joinedCount = useMyActivities('joined', 'upcoming').data?.length;
  // A member who only joins activities opens on those, not on an empty section.
  const [section, setSection] = useState<MyActivitiesSection>(
    organisedCount === 0 && joinedCount ? 'joined' : 'organised',
  );

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('shell.tabs.MyActivities')} trailing={<InboxButton />} />
      <SegmentedControl
        label={t('shell.tabs.MyActivities')}
        options={SECTIONS.map((value) => ({value, label: t(`myActivities.sections.${value}`)}))}
        value={section}
        onChange={setSection}
        className="mx-4 mb-1"
      />
      <MyActivityList key={section} section={section} />
    </Screen>
  );
}
