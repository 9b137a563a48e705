import {
  isEditable,
  presentReport,
  REPORT_STATUS_LABELS,
  reportTitle,
  type Report,
  type ReportDossier,
  type ReportSection,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Button, Card, Detail, Notice, Screen, Section, Text } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useSession } from '@/lib/hooks/account/useSession';
import { downloadPhoto } from '@/lib/hooks/data/usePhotoUri';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import type { ReportConflict } from '@/lib/services/work/queries/reports';
import { confirm } from '@/lib/stores/dialog';
import { fullDateTime } from '@/lib/utils/dates';
import { sameData } from '@/lib/utils/sameData';
import { ReportSections } from './ReportSections';

interface ConflictViewProps {
  dossier: ReportDossier;
  conflict: ReportConflict;
}

const LOSSES = {
  mine: {
    title: "Replace the server's version?",
    message: 'What was written on the other device will be lost. The photos of both are kept.',
    confirmLabel: 'Replace',
  },
  theirs: {
    title: 'Discard your version?',
    message: 'What you changed on this phone will be lost.',
    confirmLabel: 'Discard',
  },
};

function whatHappened(theirs: Report | null): string {
  if (!theirs) return 'This report was deleted on another device.';
  return isEditable(theirs)
    ? 'This report was also changed on another device.'
    : `This report is already ${REPORT_STATUS_LABELS[theirs.status]} and can no longer be edited.`;
}

interface VersionProps {
  title: string;
  text: string;
  /** Those in which the two versions differ. */
  facts: [label: string, value: string][];
}

function Version({ title, text, facts }: VersionProps): ReactElement {
  return (
    <Section title={title}>
      <Card testID={title}>
        <Text selectable tone={text ? 'text' : 'muted'}>
          {text || 'No narrative.'}
        </Text>
        {facts.map(([label, value]) => (
          <Detail key={label} inline label={label} value={value} />
        ))}
      </Card>
    </Section>
  );
}

/** The author's text beside the server's, until they say which to keep. */
export function ConflictView({ dossier, conflict }: ConflictViewProps): ReactElement {
  const { mine, typed, theirs } = conflict;
  const session = useSession();
  const { clock } = session;
  const properties = useDirectory('property');
  const navigation = useAppNavigation();
  const settle = useAction(settleConflict);

  const sectionsOf = (report: Report): ReportSection[] =>
    presentReport({ ...dossier, report }, fullDateTime, clock.now()).sections.filter(
      ({ heading }) => heading !== 'Narrative' && heading !== 'Approval',
    );
  const differences = (report: Report, other: Report | null, whose: string): ReactElement => {
    const others = other ? sectionsOf(other) : [];
    const sections = sectionsOf(report)
      .filter((section) => !others.some((same) => sameData(section, same)))
      .map((section) => ({ ...section, heading: `${section.heading}, ${whose}` }));
    return <ReportSections dossier={dossier} sections={sections} />;
  };

  const factsOf = (report: Report): VersionProps['facts'] => [
    ['Property', properties[report.propertyId]?.name ?? 'Another property'],
    ['Time', fullDateTime(report.occurredAt)],
    ['Status', REPORT_STATUS_LABELS[report.status]],
  ];
  const ownFacts = (report: Report, other: Report | null): VersionProps['facts'] =>
    factsOf(report).filter((fact, at) => !other || !sameData(fact, factsOf(other)[at]));

  async function keep(which: Parameters<typeof settleConflict>[2]): Promise<void> {
    const next = await settle(mine.id, which, (id) => downloadPhoto(session, id));
    if (!next) navigation.goBack();
    else if (next !== mine.id) navigation.replace('Report', { id: next });
  }
  async function keepOnly(which: keyof typeof LOSSES): Promise<void> {
    const submits = which === 'mine' && mine.status === 'submitted';
    const wording = submits ? { confirmLabel: 'Replace and submit' } : {};
    if (await confirm({ ...LOSSES[which], ...wording, danger: true })) await keep(which);
  }

  return (
    <Screen
      title={reportTitle(mine)}
      subtitle={dossier.property.name}
      footer={
        <Button
          large
          icon="note-add"
          label="Make mine a new draft"
          onPress={() => keep('newDraft')}
        />
      }
    >
      <UploadPill state="conflict" />
      <Notice
        tone="danger"
        title={whatHappened(theirs)}
        message="Your text is safe on this phone."
      />
      <Version title="Your text" text={typed} facts={ownFacts(mine, theirs)} />
      {differences(mine, theirs, 'yours')}
      {theirs && (
        <Version title="On the server" text={theirs.narrative} facts={ownFacts(theirs, mine)} />
      )}
      {theirs && differences(theirs, mine, 'on the server')}
      {theirs && isEditable(theirs) && (
        <Button variant="outlined" label="Replace it with mine" onPress={() => keepOnly('mine')} />
      )}
      <Button variant="dangerOutlined" label="Discard mine" onPress={() => keepOnly('theirs')} />
    </Screen>
  );
}
