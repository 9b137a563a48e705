import {
  isServiceRunning,
  kindOf,
  REPORT_STATUS_LABELS,
  serviceOf,
  type CheckState,
  type Report,
  type ReportStatus,
  type ReportType,
} from '@patrol/core';
import type { IconName, PillProps } from '@/components/ui';

export const TYPE_ICONS: Record<ReportType, IconName> = {
  incident: 'report-problem',
  service: 'assignment',
  patrol: 'directions-walk',
  alarm: 'notifications-active',
};

export const CHECK_ICONS: Record<CheckState, IconName> = {
  ok: 'check-circle',
  problem: 'report-problem',
  not_applicable: 'remove-circle-outline',
};

const STATUS_PILLS: Record<ReportStatus, Omit<PillProps, 'label'>> = {
  draft: { icon: 'edit' },
  submitted: { icon: 'send' },
  approved: { icon: 'verified' },
  returned: { icon: 'undo', tone: 'solid' },
};

export const statusPill = (report: Report): PillProps =>
  isServiceRunning(report)
    ? { label: 'Draft, running', icon: 'timer', tone: 'solid' }
    : { label: REPORT_STATUS_LABELS[report.status], ...STATUS_PILLS[report.status] };

export function reportIcon(report: Report): IconName {
  const service = serviceOf(report);
  return ((service && kindOf(service)?.icon) as IconName) ?? TYPE_ICONS[report.type];
}
