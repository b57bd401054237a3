import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {Text} from '@/components/blocks/Text/Text';
import {useMyGroups} from '@/hooks/useMyGroups';
import type {SectionProps} from '../SectionProps';
import {GroupSheet} from './GroupSheet';

export function GroupSection({form, mode, ref}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const {data: memberships = []} = useMyGroups();
  const {field: groupId} = useController({control: form.control, name: 'groupId'});
  const {field: visibility} = useController({control: form.control, name: 'visibility'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = memberships
    .filter(({membership}) => membership.status === 'active')
    .map(({group}) => group);
  const hasGroup = groupId.value !== null;
  const canChooseGroup = mode === 'create';

  if (!hasGroup && (!canChooseGroup || groups.length === 0)) {
    return null;
  }

  const label = t('activityForm.group.label');
  const groupName =
    groups.find(({id}) => id === groupId.value)?.name ??
    form.getValues('groupName') ??
    t('common.loading');
  const title = hasGroup ? groupName : t('activityForm.group.none');

  return (
    <View ref={ref}>
      <RowGroup>
        <Row
          icon="account-group-outline"
          title={title}
          subtitle={label}
          aria-label={`${label}, ${title}`}
          onPress={canChooseGroup ? () => setIsSheetOpen(true) : undefined}
        />
        {hasGroup && (
          <View className="gap-2.5 py-4">
            <SegmentedControl
              label={t('activityForm.group.visibility')}
              options={[
                {value: 'members', label: t('common.membersOnly')},
                {value: 'public', label: t('activityForm.group.public')},
              ]}
              value={visibility.value}
              onChange={visibility.onChange}
            />
            <Text variant="caption" color="muted">
              {t('activityForm.group.anonymity')}
            </Text>
          </View>
        )}
      </RowGroup>
      <GroupSheet
        isOpen={isSheetOpen}
        groups={groups}
        selectedGroupId={groupId.value}
        onSelect={groupId.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
