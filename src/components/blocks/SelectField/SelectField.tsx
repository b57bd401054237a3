import type {ReactElement} from 'react';
import {twMerge} from 'tailwind-merge';
import {Field, type FieldProps} from '@/components/blocks/Field/Field';
import {getFrameClassName} from '@/components/blocks/Field/getFrameClassName';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  isInvalid?: boolean;
}

/** A field whose value comes from a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  icon,
  isInvalid = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const displayedText = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayedText}`}
        onPress={() => onPress()}
        pressedScale={1}
        className={twMerge(
          getFrameClassName(isInvalid || Boolean(fieldProps.error)),
          'gap-2 pl-3.5 pr-2.5',
        )}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? 'foreground' : 'muted'}
          numberOfLines={1}
          className="flex-1 text-[16px]"
        >
          {displayedText}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
