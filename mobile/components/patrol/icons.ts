import type { CheckpointState, PatrolPhase } from '@patrol/core';
import type { IconName, PillTone } from '@/components/ui';

interface PillStyle {
  icon: IconName;
  tone: PillTone;
}

export const PHASE_PILLS: Record<PatrolPhase, PillStyle & { name: string }> = {
  due: { name: 'Due', icon: 'schedule', tone: 'normal' },
  running: { name: 'Running', icon: 'directions-walk', tone: 'solid' },
  completed: { name: 'Completed', icon: 'check-circle', tone: 'muted' },
  early: { name: 'Early', icon: 'history', tone: 'normal' },
  ended_early: { name: 'Ended early', icon: 'flag', tone: 'normal' },
  late: { name: 'Late', icon: 'running-with-errors', tone: 'normal' },
  missed: { name: 'Missed', icon: 'event-busy', tone: 'danger' },
  excused: { name: 'Excused', icon: 'event-note', tone: 'muted' },
  withdrawn: { name: 'Withdrawn', icon: 'block', tone: 'muted' },
};

export const STATE_ICONS: Record<CheckpointState, IconName> = {
  scanned: 'check-circle',
  skipped: 'block',
  uncounted: 'warning-amber',
  missing: 'radio-button-unchecked',
};
