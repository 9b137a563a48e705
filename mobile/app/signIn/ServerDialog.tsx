import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { BoundText } from '@/components/forms';
import { Dialog } from '@/components/ui';
import { serverAddressField } from '@/lib/schemas/serverAddress';

const serverForm = z.object({ address: serverAddressField(__DEV__) });

interface ServerDialogProps {
  current: string | null;
  onSave: (address: string) => void;
  onCancel: () => void;
}

export function ServerDialog({ current, onSave, onCancel }: ServerDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(serverForm),
    defaultValues: { address: current ?? '' },
  });
  const save = handleSubmit(({ address }) => onSave(address));
  return (
    <Dialog visible title="Server" confirmLabel="Save" onConfirm={save} onCancel={onCancel}>
      <BoundText
        control={control}
        name="address"
        label="Server address"
        hint="Your supervisor has it."
        placeholder="patrol.example.com"
        keypad="url"
        autoFocus
        onSubmit={save}
      />
    </Dialog>
  );
}
