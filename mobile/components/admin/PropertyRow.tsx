import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Local } from '@/lib/services/store/records';
import { RecordMarks } from './RecordMarks';

interface PropertyRowProps {
  property: Local<'property'>;
  detail: string;
}

export function PropertyRow({ property, detail }: PropertyRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={property.name}
      detail={detail}
      onPress={() => navigation.navigate('PropertyEditor', { id: property.id })}
    >
      <RecordMarks record={property} />
    </ListRow>
  );
}
