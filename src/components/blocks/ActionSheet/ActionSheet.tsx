import type {ReactElement} from 'react';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** A menu that calls `onClose`, then the chosen action. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
