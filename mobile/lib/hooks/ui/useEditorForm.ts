import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '@/lib/stores/dialog';
import { sameData } from '@/lib/utils/sameData';

type SaveChanges<Output> = (changes: Partial<Output>) => Promise<void>;

export interface EditorForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Saves those of the values that the user changed since the form opened, and goes back. */
  saveChanges: (values: Output, save: SaveChanges<Output>) => Promise<void>;
  /** Navigates away from saved work without the question. */
  leave: (navigate?: () => void) => void;
}

/**
 * A form that fills a screen, and asks before unsaved typing is left behind. `initial` may go on
 * following the record: the fields keep what they opened with.
 */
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

  function leave(navigate: () => void = navigation.goBack): void {
    saved.current = true;
    navigate();
  }

  async function saveChanges(values: Output, save: SaveChanges<Output>): Promise<void> {
    const differs = (key: string, value: unknown): boolean => !sameData(value, opened[key]);
    const changes = Object.entries(values).filter(([key, value]) => differs(key, value));
    const overtaken = changes.some(([key]) => differs(key, (initial as FieldValues)[key]));
    const question = {
      title: 'Replace the newer change?',
      message: 'Someone else changed the same field while you were editing.',
      confirmLabel: 'Replace',
    };
    if (overtaken && !(await confirm(question))) return;
    await save(Object.fromEntries(changes) as Partial<Output>);
    leave();
  }

  return { form, saveChanges, leave };
}
