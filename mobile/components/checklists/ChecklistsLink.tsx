import type { ReactElement } from 'react';
import { Card, ListRow } from '@/components/ui';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

export function ChecklistsLink({ propertyId }: { propertyId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { labelOf } = useServiceKinds();
  const { data } = useRecords('checklist', { propertyId });
  const own = data?.filter(({ active }) => active).map(({ work }) => labelOf(work));
  return (
    <Card>
      <ListRow
        icon="checklist"
        title="Checklists"
        detail={own && (own.length ? `Its own for ${own.join(', ')}` : "The company's")}
        onPress={() => navigation.navigate('Checklists', { propertyId })}
      />
    </Card>
  );
}
