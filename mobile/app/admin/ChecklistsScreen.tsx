import { checklistAt, isOwnKind, itemsAt, offeredKinds, ownKind, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordMarks } from '@/components/admin/RecordMarks';
import { Button, List, ListRow, Screen, type IconName } from '@/components/ui';
import { useRecord, useRecords } from '@/lib/hooks/data/useRecords';
import type { ScreenProps } from '../navigation/routes';

/** Each kind of service with the checklist that holds for it, in the company or at one property. */
export function ChecklistsScreen({ navigation, route }: ScreenProps<'Checklists'>): ReactElement {
  const { propertyId } = route.params ?? {};
  const { data: property } = useRecord('property', propertyId);
  const { data, error, refetch } = useRecords('checklist');
  const checklists = data ?? [];
  const retired = checklists
    .filter((list) => !propertyId && !list.active && isOwnKind(list))
    .map(({ work, name }) => ownKind(work, name ?? work));
  const open = (work?: string): void =>
    navigation.navigate('ChecklistEditor', { work, propertyId });

  function source(work: string): string {
    const lists = checklists.filter((list) => list.work === work && list.active);
    if (propertyId && lists.some((list) => list.propertyId === propertyId)) {
      return "This property's own";
    }
    const base = lists.some((list) => !list.propertyId) ? "The company's" : 'Built in';
    const overrides = propertyId ? 0 : lists.filter((list) => list.propertyId).length;
    if (!overrides) return base;
    return `${base} · differs at ${overrides} ${overrides === 1 ? 'property' : 'properties'}`;
  }

  return (
    <Screen
      title="Checklists"
      subtitle={property?.name}
      scroll={false}
      footer={
        !propertyId && (
          <Button large icon="add" label="Add kind of service" onPress={() => open()} />
        )
      }
    >
      <List
        divided
        items={data && [...offeredKinds(data), ...retired]}
        error={error}
        onRetry={refetch}
        keyOf={({ key }) => key}
        empty={null}
        renderItem={({ key: work, label, icon }) => {
          const place = { work, propertyId: propertyId ?? null };
          const list = checklistAt(checklists, place);
          const count = itemsAt(checklists, place).filter((item) => !item.retired).length;
          const isRetired = retired.some(({ key }) => key === work);
          return (
            <ListRow
              icon={icon as IconName}
              title={label}
              detail={isRetired ? undefined : `${plural(count, 'item')} · ${source(work)}`}
              onPress={() => open(work)}
            >
              {list && <RecordMarks record={{ ...list, active: !isRetired }} />}
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
