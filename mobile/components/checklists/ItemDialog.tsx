import { zodResolver } from '@hookform/resolvers/zod';
import { checklistItemInput, type ChecklistItem } from '@patrol/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Bound, BoundText, ChipsField } from '@/components/forms';
import { Button, Dialog, optionsOf } from '@/components/ui';

const DEMANDS = optionsOf({ nothing: 'Nothing', photo: 'Photo', reading: 'Reading' });

interface ItemDialogProps {
  item: ChecklistItem;
  onDone: (item: ChecklistItem) => void;
  /** Left out for an item that is not on the list yet. */
  onRetire?: () => void;
  onCancel: () => void;
}

export function ItemDialog({ item, onDone, onRetire, onCancel }: ItemDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checklistItemInput),
    defaultValues: item,
  });
  const isReading = useWatch({ control, name: 'demands' }) === 'reading';
  const done = handleSubmit(({ key, label, demands, unit }) =>
    onDone({ key, label, demands: demands ?? null, unit: (isReading && unit?.trim()) || null }),
  );
  return (
    <Dialog
      visible
      title={onRetire ? 'Edit item' : 'New item'}
      confirmLabel={onRetire ? 'Done' : 'Add'}
      onConfirm={done}
      onCancel={onCancel}
    >
      <BoundText
        control={control}
        name="label"
        label="What to check"
        placeholder="Such as Cold room door shut"
        autoFocus={!onRetire}
      />
      <Bound control={control} name="demands">
        {({ value, onChange }) => (
          <ChipsField
            fill
            label="Proof needed"
            options={DEMANDS}
            value={value ?? 'nothing'}
            onChange={(chosen) => onChange(chosen === 'nothing' ? null : chosen)}
          />
        )}
      </Bound>
      {isReading && (
        <BoundText
          control={control}
          name="unit"
          label="Unit"
          placeholder="Such as °C or kWh"
          keypad="code"
          optional
        />
      )}
      {onRetire && (
        <Button variant="outlined" icon="archive" label="Retire item" onPress={onRetire} />
      )}
    </Dialog>
  );
}
