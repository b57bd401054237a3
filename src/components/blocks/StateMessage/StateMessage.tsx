import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Text} from '@/components/blocks/Text/Text';

interface StateAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export interface StateMessageProps {
  title: string;
  message?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
  /** For use inside a list or a scroll view. By default the state fills its parent and scrolls. */
  isInline?: boolean;
}

/** The layout that the empty, error, locked and not-found states share. */
export function StateMessage({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isInline = false,
}: StateMessageProps & {illustration: ReactNode}): ReactElement {
  const content = (
    <View
      className={`w-full max-w-[400px] items-center gap-5 self-center px-6 ${illustration ? 'py-8' : 'py-4'}`}
    >
      {illustration}
      <View className="items-center gap-2 px-2">
        <Text role="heading" variant="heading" className="max-w-[290px] text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View className="gap-3 self-stretch px-2">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );

  return isInline ? (
    content
  ) : (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
      {content}
    </ScrollView>
  );
}
