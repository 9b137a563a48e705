import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';

const EFFECTS = {
  client:
    'It is no longer offered for new properties. Its present ones stay until you retire them.',
  property: 'It is no longer offered for new work. Assigned patrols stay until you withdraw them.',
  checkpoint: 'It leaves the route of patrols that have not started.',
};

interface RetireButtonProps {
  kind: keyof typeof EFFECTS;
  record: { id: string; active: boolean };
}

export function RetireButton({ kind, record: { id, active } }: RetireButtonProps): ReactElement {
  const edit = useAction(editSetup, active ? 'Retired' : 'Restored');

  async function toggle(): Promise<void> {
    const question = {
      title: `Retire this ${kind}?`,
      message: `${EFFECTS[kind]} Past work is kept, and you can restore it.`,
      confirmLabel: 'Retire',
    };
    if (!active || (await confirm(question))) await edit(kind, id, { active: !active });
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
