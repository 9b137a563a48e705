import { describeDemand, type ChecklistItem, type ListedItem } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { FieldError } from '@/components/forms';
import { Badge, Button, IconButton, ListRow, Meta, Section, Stack } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { newChecklistKey } from '@/lib/services/work/commands/checklists';
import { ItemDialog } from './ItemDialog';

interface ItemsFieldProps {
  items: ListedItem[];
  onChange: (items: ListedItem[]) => void;
  error?: string;
}

/** A checklist's items, to add, reword, put in order, retire and restore. */
export function ItemsField({ items, onChange, error }: ItemsFieldProps): ReactElement {
  const session = useSession();
  const [open, setOpen] = useState<ChecklistItem | null>(null);
  const listed = items.filter(({ retired }) => !retired);
  const retired = items.filter((item) => item.retired);
  const isOnList = ({ key }: ChecklistItem): boolean => items.some((item) => item.key === key);

  function put(item: ChecklistItem, isRetired: boolean): void {
    const next = { ...item, retired: isRetired };
    onChange(isOnList(item) ? items.map((i) => (i.key === item.key ? next : i)) : [...items, next]);
    setOpen(null);
  }

  function swap(a: ListedItem, b: ListedItem | undefined): void {
    if (b) onChange(items.map((item) => (item === a ? b : item === b ? a : item)));
  }

  const arrow = (item: ListedItem, way: 'up' | 'down', neighbour?: ListedItem): ReactElement => (
    <IconButton
      icon={`arrow-${way}ward`}
      repeats
      label={`Move ${item.label} ${way}`}
      disabled={!neighbour}
      onPress={() => swap(item, neighbour)}
    />
  );

  return (
    <>
      <Section title="Items">
        {listed.length === 0 && <Meta>None yet. Add what the officer must check.</Meta>}
        <Stack gap="none">
          {listed.map((item, index) => (
            <ListRow
              key={item.key}
              leading={<Badge label={`${index + 1}`} />}
              title={item.label}
              detail={describeDemand(item)}
              onPress={() => setOpen(item)}
              actions={
                <>
                  {arrow(item, 'up', listed[index - 1])}
                  {arrow(item, 'down', listed[index + 1])}
                </>
              }
            />
          ))}
        </Stack>
        <FieldError message={error} />
        <Button
          variant="outlined"
          icon="add"
          label="Add item"
          onPress={() => setOpen({ key: newChecklistKey(session), label: '' })}
        />
      </Section>
      {retired.length > 0 && (
        <Section title="Retired items">
          {retired.map((item) => (
            <ListRow
              key={item.key}
              title={item.label}
              actions={
                <IconButton
                  icon="unarchive"
                  label={`Restore ${item.label}`}
                  onPress={() => put(item, false)}
                />
              }
            />
          ))}
        </Section>
      )}
      {open && (
        <ItemDialog
          item={open}
          onDone={(item) => put(item, false)}
          onRetire={isOnList(open) ? () => put(open, true) : undefined}
          onCancel={() => setOpen(null)}
        />
      )}
    </>
  );
}
