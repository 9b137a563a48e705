import type { SqlConnection } from '../ports';

export interface DeviceConnection extends SqlConnection {
  /** Closes the file until the next statement. Call it in a turn, so that no transaction is open. */
  release(): Promise<void>;
}

export type Access = 'granted' | 'denied' | 'undetermined';

export interface LocationAccess {
  /** A browser has one level of consent only, which reads as 'always'; see `tracksWhileLocked`. */
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  precise: boolean;
  servicesOn: boolean;
}

/** What the system's settings leave of an alarm's notification. */
export interface Alerting {
  access: Access;
  /** False if the user has blocked the alarm channel or taken its sound away. */
  sounds: boolean;
  /** `wouldSilence` while it is off but alarms are no exception to it. */
  doNotDisturb: 'passed' | 'wouldSilence' | 'silences';
  /** Scheduled notices come on time. */
  exact: boolean;
}

/** Whether a notice made a sound, as far as the device can tell. */
export type Delivery = 'sounded' | 'silenced';

export interface Power {
  percent: number | null;
  charging: boolean;
  saving: boolean;
  /** Android may hold the app back to save battery. */
  restricted: boolean;
}

export type SettingsPage =
  | 'app'
  | 'location'
  | 'notifications'
  | 'alarmChannel'
  | 'exactAlarms'
  | 'batteryUse'
  | 'batterySaver'
  | 'battery';

export interface NoticeTarget {
  kind: 'alarm' | 'assignment' | 'report' | 'shift' | 'home' | 'patrols' | 'signIn';
  id: string;
}

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** Rings with the alarm sound, and breaks through Focus on iOS. */
  urgent: boolean;
  target: NoticeTarget;
}

export interface ScheduledNotice extends Notice {
  /** Milliseconds since 1970 by the device's clock. A time that has passed shows at once. */
  at: number;
}

export interface Download {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
}

export interface RemoteImage {
  id: string;
  url: string;
  token: string;
}

export type SoundName = 'success' | 'failure' | 'alarm';
