import {
  patrolRows,
  type CheckpointRow,
  type CheckpointVisit,
  type Photo,
  type ReportDossier,
} from '@patrol/core';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import {
  Badge,
  Button,
  Chips,
  Divider,
  Icon,
  IconButton,
  Meta,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { fullDateTime } from '@/lib/utils/dates';
import { Cautions } from './Cautions';
import { STATE_ICONS } from './icons';

interface PatrolRecordProps {
  dossier: Pick<ReportDossier, 'assignment' | 'checkpoints' | 'scans'> & {
    photos?: Photo[];
    report?: ReportDossier['report'] | null;
  };
  /** Lets the author reopen a check-in's note and photos. */
  onEditScan?: (scanId: string) => void;
}

/** A route can have 500 checkpoints, and this sits in a page that is not virtualised. */
const PAGE = 25;
const ORDERS = [
  { value: 'set', label: 'Set order' },
  { value: 'walked', label: 'As walked' },
];

function Visit({ visit, photos }: { visit: CheckpointVisit; photos?: Photo[] }): ReactElement {
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon name={STATE_ICONS[visit.state]} size={16} />
        <Text variant="label">{visit.stateLabel}</Text>
      </Row>
      <Meta>{[visit.time, visit.distance, visit.arrival].filter(Boolean).join(' · ')}</Meta>
      <Cautions cautions={visit.cautions} />
      {visit.note ? <Text selectable>{visit.note}</Text> : null}
      {visit.photoIds.length > 0 && <PhotoStrip ids={visit.photoIds} known={photos} />}
    </Stack>
  );
}

function RecordRow({
  row,
  dossier,
  onEditScan,
}: PatrolRecordProps & { row: CheckpointRow }): ReactElement {
  const scan = row.state === 'scanned' && row.visits[0];
  return (
    <Row align="start" gap="md" testID="checkpoint-record">
      <Badge label={row.position ?? '–'} tone={scan ? 'solid' : 'normal'} />
      <Stack gap="xs" grow>
        <Text variant="strong">{row.label}</Text>
        {row.visits.map((visit) => (
          <Visit key={visit.id} visit={visit} photos={dossier.photos} />
        ))}
        {row.visits.length === 0 && <Meta>{row.stateLabel}</Meta>}
        {row.position === null && <Cautions cautions={['Not on the route']} />}
      </Stack>
      {scan && onEditScan && (
        <IconButton
          icon="edit-note"
          label={`Note and photos for ${row.label}`}
          onPress={() => onEditScan(scan.id)}
        />
      )}
    </Row>
  );
}

const walkedPlace = ({ walkedPosition }: CheckpointRow): number =>
  walkedPosition ?? Number.MAX_SAFE_INTEGER;

/** Each checkpoint of a patrol with its time, distance, note and photos. */
export function PatrolRecord(props: PatrolRecordProps): ReactElement {
  const { assignment, checkpoints, scans, report } = props.dossier;
  const approvedAt = report?.status === 'approved' ? report.reviewedAt : null;
  const [order, setOrder] = useState('set');
  const [limit, setLimit] = useState(PAGE);
  const rows = useMemo(
    () =>
      assignment ? patrolRows({ assignment, checkpoints, scans, approvedAt }, fullDateTime) : [],
    [assignment, checkpoints, scans, approvedAt],
  );
  const outOfOrder = rows
    .filter(({ walkedPosition }) => walkedPosition)
    .some(({ walkedPosition }, index) => walkedPosition !== index + 1);
  const ordered =
    order === 'walked' ? [...rows].sort((a, b) => walkedPlace(a) - walkedPlace(b)) : rows;

  return (
    <Stack>
      {outOfOrder && (
        <Stack gap="sm">
          <Meta>Walked in another order than the set one.</Meta>
          <Chips label="Order" options={ORDERS} value={order} onChange={setOrder} />
        </Stack>
      )}
      {ordered.slice(0, limit).map((row, index) => (
        <Fragment key={row.checkpointId}>
          {index > 0 && <Divider />}
          <RecordRow row={row} {...props} />
        </Fragment>
      ))}
      {rows.length > limit && (
        <Button
          variant="outlined"
          label={`Show more (${rows.length - limit} left)`}
          onPress={() => setLimit(limit + 2 * PAGE)}
        />
      )}
    </Stack>
  );
}
