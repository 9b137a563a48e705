import {
  checklistAt,
  checklistInput,
  isOwnKind,
  itemsAt,
  kindName,
  type ChecklistPlace,
  type ListedItem,
} from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { ItemsField } from '@/components/checklists/ItemsField';
import { Bound, BoundText } from '@/components/forms';
import { Button, Meta, Screen } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useRecord, useRecords } from '@/lib/hooks/data/useRecords';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { newChecklistKey, saveChecklist } from '@/lib/services/work/commands/checklists';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const LIST_FORM = checklistInput.pick({ name: true, items: true });
const KIND_FORM = LIST_FORM.refine(({ name }) => name, { path: ['name'], error: 'Enter a name.' });

/** What giving a checklist up is called, and what follows from it. */
const GIVING_UP = {
  kind: {
    label: 'Retire kind of service',
    message: 'It is no longer offered for new work. Its schedules run until you end them.',
  },
  company: { label: 'Use the built-in list', message: "The company's changes to it are given up." },
  property: { label: "Use the company's list", message: "This property's own list is given up." },
};

interface ChecklistFormProps {
  place: ChecklistPlace;
  checklists: Local<'checklist'>[];
}

function ChecklistForm({ place, checklists }: ChecklistFormProps): ReactElement {
  const { data: property } = useRecord('property', place.propertyId);
  const store = useAction(saveChecklist, 'Checklist saved');
  const list = checklistAt(checklists, place);
  const isKind = isOwnKind(place);
  const inUse = list && (list.active || isKind) ? list : undefined;
  const { form, saveChanges, leave } = useEditorForm(isKind ? KIND_FORM : LIST_FORM, {
    name: list?.name ?? null,
    items: itemsAt(checklists, place),
  });

  // A list that is left as it was goes on following the one that it would replace.
  const save = form.handleSubmit((values) =>
    saveChanges(values, async (changes) => {
      if (inUse) await store(place, changes);
      else if (Object.keys(changes).length) await store(place, { ...values, active: true });
    }),
  );

  const givingUp = GIVING_UP[isKind ? 'kind' : place.propertyId ? 'property' : 'company'];
  async function giveUp(): Promise<void> {
    const { label, message } = givingUp;
    if (!(await confirm({ title: `${label}?`, message, confirmLabel: 'Confirm' }))) return;
    await store(place, { active: false });
    leave();
  }

  return (
    <Screen
      title={kindName(checklists, place.work) ?? 'New kind of service'}
      subtitle={place.propertyId ? `Only at ${property?.name ?? 'this property'}` : undefined}
      footer={<SaveBar label="Save checklist" errors={form.formState.errors} onPress={save} />}
    >
      {inUse && <RecordNotices record={inUse} />}
      {isKind && <BoundText control={form.control} name="name" label="Name" autoFocus={!list} />}
      <Bound control={form.control} name="items">
        {({ value, onChange, error }) => (
          <ItemsField items={value as ListedItem[]} onChange={onChange} error={error} />
        )}
      </Bound>
      <Meta>
        A report that has been begun keeps its list. Every officer can read checklists, so codes
        belong in the access notes.
      </Meta>
      {inUse?.active && (
        <Button variant="outlined" icon="archive" label={givingUp.label} onPress={giveUp} />
      )}
      {inUse?.active === false && (
        <Button
          variant="outlined"
          icon="unarchive"
          label="Restore kind of service"
          onPress={() => store(place, { active: true })}
        />
      )}
    </Screen>
  );
}

export function ChecklistEditorScreen({ route }: ScreenProps<'ChecklistEditor'>): ReactElement {
  const session = useSession();
  const [place] = useState(() => ({
    work: route.params?.work ?? newChecklistKey(session),
    propertyId: route.params?.propertyId ?? null,
  }));
  const { data, isFetching } = useRecords('checklist');
  // The form must not open on a cached older copy.
  const [read, setRead] = useState(false);
  if (!read && data && !isFetching) setRead(true);
  return read && data ? (
    <ChecklistForm place={place} checklists={data} />
  ) : (
    <Screen title="Checklist" />
  );
}
