import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {type ReactElement, type ReactNode, type Ref, useEffect, useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {Button} from '@/components/blocks/Button/Button';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {
  DiscardGuard,
  type DiscardGuardRef,
} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import type {Action} from '@/hooks/useAction';
import type {ActivityFormApi} from '../values/ActivityFormValues';
import type {FormMode} from './SectionProps';
import {SECTIONS} from './sections';

interface ActivityFormProps {
  form: ActivityFormApi;
  mode: FormMode;
  submitLabel: string;
  save: Action<ActivityInput>;
  /** Shown above the submit button. */
  notice: ReactNode;
  guardRef: Ref<DiscardGuardRef>;
}

export function ActivityForm({
  form,
  mode,
  submitLabel,
  save,
  notice,
  guardRef,
}: ActivityFormProps): ReactElement {
  const {submitCount} = useFormState({control: form.control});
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionRefs = useRef<(View | null)[]>([]);

  useEffect(() => {
    const firstInvalidIndex = SECTIONS.findIndex(({fieldNames}) =>
      fieldNames.some((name) => form.getFieldState(name).invalid),
    );
    if (contentRef.current) {
      sectionRefs.current[firstInvalidIndex]?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y}),
      );
    }
  }, [form, submitCount, save.error]);

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit((input) => save.run(input))();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      className="pt-1"
      footer={
        <>
          {notice}
          <Button label={submitLabel} isBusy={save.isPending} onPress={handleSubmit} />
        </>
      }
    >
      <DiscardGuard control={form.control} ref={guardRef} />
      <View ref={contentRef} className="gap-4">
        {SECTIONS.map(({Section}, index) => (
          <Section
            key={index}
            form={form}
            mode={mode}
            ref={(view) => {
              sectionRefs.current[index] = view;
            }}
          />
        ))}
      </View>
    </FormScreen>
  );
}
