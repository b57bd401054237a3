import type {AddressResult} from '@sillage/domain/addresses/address';
import type {Point} from '@sillage/domain/geo/point';
import {type ComponentProps, type ReactElement, useState} from 'react';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {AddressSheet} from '../AddressSheet/AddressSheet';

interface AddressFieldProps extends Omit<ComponentProps<typeof SelectField>, 'onPress'> {
  onSelect: (result: AddressResult) => void;
  /** Nearer results rank higher. */
  referencePoint?: Point;
  /** Offered in the sheet while the field has a value. */
  clearAction?: SheetAction;
}

/** A field whose value comes from the address search. */
export function AddressField({
  onSelect,
  referencePoint,
  clearAction,
  ...fieldProps
}: AddressFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleClear(): void {
    clearAction?.onPress();
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField icon="map-marker-outline" {...fieldProps} onPress={() => setIsSheetOpen(true)} />
      <AddressSheet
        isOpen={isSheetOpen}
        title={fieldProps.label}
        referencePoint={referencePoint}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      >
        {clearAction && fieldProps.value ? (
          <RowGroup>
            <Row
              isDestructive
              icon={clearAction.icon}
              title={clearAction.label}
              hasChevron={false}
              onPress={handleClear}
            />
          </RowGroup>
        ) : null}
      </AddressSheet>
    </>
  );
}
