import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useConfirmRetirement } from '@/lib/hooks/plan/useConfirmRetirement';
import { useAction } from '@/lib/hooks/ui/useAction';
import { editSetup } from '@/lib/services/work/commands/setup';

const EFFECTS = {
  client: 'It is no longer offered for new properties, and its schedules stop.',
  property: 'It is no longer offered for new work, and its schedules stop.',
  checkpoint: 'It leaves the route of patrols that have not started.',
};

interface RetireButtonProps {
  kind: keyof typeof EFFECTS;
  record: { id: string; active: boolean };
}

export function RetireButton({ kind, record: { id, active } }: RetireButtonProps): ReactElement {
  const edit = useAction(editSetup, active ? 'Retired' : 'Restored');
  const confirm = useConfirmRetirement();

  async function toggle(): Promise<void> {
    const question = {
      title: `Retire this ${kind}?`,
      message: `${EFFECTS[kind]} Past work is kept, and you can restore it.`,
      confirmLabel: 'Retire',
    };
    if (!active || (await confirm({ kind, id }, question)))
      await edit(kind, id, { active: !active });
  }

  return (
    <Button
      variant="outlined"
      icon={active ? 'archive' : 'unarchive'}
      label={`${active ? 'Retire' : 'Restore'} ${kind}`}
      onPress={toggle}
    />
  );
}
