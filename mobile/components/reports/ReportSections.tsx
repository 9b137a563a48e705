import type { ChecklistRow, PhotoRow, ReportDossier, ReportSection } from '@patrol/core';
import type { ReactElement } from 'react';
import { AlarmTimeline } from '@/components/alarms/AlarmTimeline';
import { Cautions } from '@/components/patrol/Cautions';
import { PatrolRecord } from '@/components/patrol/PatrolRecord';
import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { Button, Card, Icon, Meta, Row, Section, Stack, Text } from '@/components/ui';
import { FactRows } from './FactRows';
import { CHECK_ICONS } from './icons';

interface SectionsProps {
  dossier: ReportDossier;
  sections: ReportSection[];
  onOpenIncident?: (id: string) => void;
  onEditScan?: (id: string) => void;
}

function CheckedItem({
  row: { label, state, stateLabel, reading, note, incidentId },
  onOpenIncident,
}: Pick<SectionsProps, 'onOpenIncident'> & { row: ChecklistRow }): ReactElement {
  return (
    <Row align="start" gap="md">
      <Icon name={state ? CHECK_ICONS[state] : 'radio-button-unchecked'} />
      <Stack gap="xs" grow>
        <Row align="start">
          <Text grow>{label}</Text>
          <Text variant="strong">{stateLabel}</Text>
        </Row>
        {reading ? <Text selectable variant="strong">{`Reading: ${reading}`}</Text> : null}
        {note ? (
          <Text selectable tone="muted">
            {note}
          </Text>
        ) : null}
        {incidentId && onOpenIncident ? (
          <Button
            variant="outlined"
            label="Open incident"
            onPress={() => onOpenIncident(incidentId)}
          />
        ) : null}
      </Stack>
    </Row>
  );
}

function CaptionedPhoto({ row, dossier }: { row: PhotoRow; dossier: ReportDossier }): ReactElement {
  const photo = dossier.photos.find(({ id }) => id === row.id);
  return (
    <Row gap="md">
      <RecordPhoto id={row.id} photo={photo} label={row.caption} />
      <Stack gap="none" grow>
        <Text>{row.caption}</Text>
        <Meta>{row.time ?? "Still on the officer's phone"}</Meta>
        <Cautions cautions={row.cautions} />
      </Stack>
    </Row>
  );
}

function SectionBody({
  section,
  dossier,
  onOpenIncident,
  onEditScan,
}: Omit<SectionsProps, 'sections'> & { section: ReportSection }): ReactElement | null {
  switch (section.type) {
    case 'facts':
      return <FactRows facts={section.rows} />;
    case 'text':
      return <Text selectable>{section.text}</Text>;
    case 'checkpoints':
      return <PatrolRecord dossier={dossier} onEditScan={onEditScan} />;
    case 'timeline':
      return dossier.alarm && <AlarmTimeline alarm={dossier.alarm} />;
    case 'checklist':
      return (
        <Stack>
          {section.rows.map((row) => (
            <CheckedItem key={row.key} row={row} onOpenIncident={onOpenIncident} />
          ))}
        </Stack>
      );
    case 'photos':
      return (
        <Stack>
          {section.rows.map((row) => (
            <CaptionedPhoto key={row.id} row={row} dossier={dossier} />
          ))}
        </Stack>
      );
  }
}

/** Draws the sections that the PDF prints. */
export function ReportSections({ sections, ...props }: SectionsProps): ReactElement {
  return (
    <>
      {sections.map((section) => (
        <Section key={section.heading} title={section.heading}>
          <Card>
            <SectionBody section={section} {...props} />
          </Card>
        </Section>
      ))}
    </>
  );
}
