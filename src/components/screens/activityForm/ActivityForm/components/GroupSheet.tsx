import type {Group} from '@sillage/domain/groups/group';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';

interface GroupSheetProps {
  isOpen: boolean;
  groups: Group[];
  selectedGroupId: string | null;
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupSheet({
  isOpen,
  groups,
  selectedGroupId,
  onSelect,
  onClose,
}: GroupSheetProps): ReactElement {
  const {t} = useTranslation();

  function handleSelect(groupId: string | null): void {
    onSelect(groupId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('activityForm.group.label')} onClose={onClose}>
      <RowGroup>
        <OptionRow
          icon="account-outline"
          title={t('activityForm.group.none')}
          isSelected={selectedGroupId === null}
          onPress={() => handleSelect(null)}
        />
        {groups.map(({id, name, areaLabel}) => (
          <OptionRow
            key={id}
            icon="account-group-outline"
            title={name}
            subtitle={areaLabel}
            isSelected={id === selectedGroupId}
            onPress={() => handleSelect(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
