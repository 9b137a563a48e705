import { presentReport, type ReportDossier } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Meta } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { fullDateTime } from '@/lib/utils/dates';
import { FactRows } from './FactRows';
import { ReportSections } from './ReportSections';

interface ReportBodyProps {
  dossier: ReportDossier;
  onOpenIncident?: (id: string) => void;
}

/** All that a report says, read-only. */
export function ReportBody(props: ReportBodyProps): ReactElement {
  const { clock } = useSession();
  const { summary, sections } = presentReport(props.dossier, fullDateTime, clock.now());
  const { timeZone } = props.dossier.report;
  return (
    <>
      <Card filled>
        <FactRows facts={summary} />
      </Card>
      {timeZone && timeZone !== Intl.DateTimeFormat().resolvedOptions().timeZone ? (
        <Meta>{`Times here are this device's. The PDF gives them in ${timeZone}.`}</Meta>
      ) : null}
      <ReportSections {...props} sections={sections} />
    </>
  );
}
