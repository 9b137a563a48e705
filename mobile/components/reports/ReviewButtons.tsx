import { LIMITS, plural, type ReportDossier } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useAction } from '@/lib/hooks/ui/useAction';
import { reviewReport } from '@/lib/services/work/commands/reports';
import { askText, confirm } from '@/lib/stores/dialog';

interface ReviewButtonsProps {
  dossier: ReportDossier;
  onDecided: () => void;
}

export function ReviewButtons({ dossier, onDecided }: ReviewButtonsProps): ReactElement {
  const { report, photos, authorName } = dossier;
  const own = useSession().user.id === report.authorId;
  const approve = useAction(reviewReport, 'Report approved');
  const sendBack = useAction(reviewReport, 'Report returned');

  async function askToApprove(): Promise<void> {
    const awaited = (report.photoIds ?? []).filter((id) => !photos.some((p) => p.id === id));
    const caution = awaited.length ? `Still awaited: ${plural(awaited.length, 'photo')}. ` : '';
    const mark = own ? 'It is your own, and will say so. ' : '';
    const message = `${caution}${mark}An approved report can never be changed.`;
    if (!(await confirm({ title: 'Approve this report?', message, confirmLabel: 'Approve' })))
      return;
    await approve(report, { status: 'approved', reviewComment: null });
    onDecided();
  }

  async function askToReturn(): Promise<void> {
    const reviewComment = await askText({
      title: 'Return this report',
      message: `${authorName} will see your comment. It is never printed.`,
      label: 'Comment',
      confirmLabel: 'Return',
      maxLength: LIMITS.noteCharacters,
      requiredMessage: 'Say what needs changing.',
    });
    if (reviewComment === null) return;
    await sendBack(report, { status: 'returned', reviewComment });
    onDecided();
  }

  return (
    <Row>
      <Button large grow={2} variant="outlined" label="Return" onPress={askToReturn} />
      <Button large grow={3} icon="verified" label="Approve" onPress={askToApprove} />
    </Row>
  );
}
