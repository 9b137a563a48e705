import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '@/lib/stores/dialog';

export interface EditorForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Of valid values, those that the user changed since the form opened. */
  changesIn: (values: Output) => Partial<Output>;
  /** Navigates away from saved work without the question. */
  leave: (navigate?: () => void) => void;
}

/** A form that fills a screen, and asks before unsaved typing is left behind. */
export function useEditorForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  initial: DefaultValues<NoInfer<Input>>,
): EditorForm<Input, Output> {
  const navigation = useNavigation();
  const [opened] = useState<FieldValues>(initial);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const saved = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        cancelLabel: 'Stay',
        confirmLabel: 'Discard',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    form,
    changesIn: (values) =>
      Object.fromEntries(
        Object.entries(values).filter(
          ([key, value]) => JSON.stringify(value) !== JSON.stringify(opened[key]),
        ),
      ) as Partial<Output>,
    leave: (navigate = navigation.goBack) => {
      saved.current = true;
      navigate();
    },
  };
}
