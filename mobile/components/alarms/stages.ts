import {
  ALARM_CONCERN_LABELS,
  ALARM_EVENT_LABELS,
  alarmConcerns,
  alarmStage,
  type AlarmStage,
  type AlarmType,
} from '@patrol/core';
import type { IconName, PillProps } from '@/components/ui';
import { ORDER_LABELS, type AlarmView } from '@/lib/services/work/queries/alarms';

export const TYPE_ICONS: Record<AlarmType, IconName> = {
  intrusion: 'door-front',
  fire: 'local-fire-department',
  panic: 'sos',
  other: 'notifications-active',
};

export const STAGES: Record<AlarmStage, Required<PillProps>> = {
  not_sent: { label: 'Not sent', icon: 'cloud-off', tone: 'danger' },
  sent: { label: 'Sent, not received', icon: 'done', tone: 'danger' },
  received: { label: ALARM_EVENT_LABELS.received, icon: 'done-all', tone: 'normal' },
  received_silently: {
    label: 'Received, may not have sounded',
    icon: 'volume-off',
    tone: 'danger',
  },
  acknowledged: { label: ALARM_EVENT_LABELS.acknowledged, icon: 'thumb-up', tone: 'solid' },
  en_route: { label: ALARM_EVENT_LABELS.en_route, icon: 'directions-car', tone: 'solid' },
  on_scene: { label: ALARM_EVENT_LABELS.on_scene, icon: 'place', tone: 'solid' },
  cleared: { label: ALARM_EVENT_LABELS.cleared, icon: 'check-circle', tone: 'normal' },
  stood_down: { label: ALARM_EVENT_LABELS.stood_down, icon: 'block', tone: 'muted' },
  reassigned: { label: ALARM_EVENT_LABELS.reassigned, icon: 'swap-horiz', tone: 'muted' },
};

/** How far the alarm has got, as this user needs to know it. */
export function stageOf({ alarm, unsent }: AlarmView, userId: string): Required<PillProps> {
  if (unsent) return { ...STAGES.not_sent, label: `${ORDER_LABELS[unsent.kind]} not sent` };
  if (alarm.status === 'dispatched' && alarm.assignedTo === userId) {
    return { label: ALARM_EVENT_LABELS.dispatched, icon: 'notifications-active', tone: 'danger' };
  }
  return STAGES[alarmStage(alarm).stage];
}

/** An officer is shown only their own decline; the other concerns are the supervisor's. */
export const concernPills = ({ alarm }: AlarmView, supervisor: boolean, now: number): PillProps[] =>
  alarmConcerns(alarm, now)
    .filter(({ kind }) => supervisor || kind === 'declined')
    .map(({ kind, response }) => ({
      label: supervisor ? ALARM_CONCERN_LABELS[kind] : ALARM_EVENT_LABELS.declined,
      icon: response ? 'support-agent' : 'warning-amber',
      tone: response || !supervisor ? 'normal' : 'danger',
    }));
