export type Access = 'granted' | 'denied' | 'undetermined';

export interface LocationAccess {
  /** A browser has one level of consent only, which reads as 'always'; see `tracksWhileLocked`. */
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  precise: boolean;
  servicesOn: boolean;
}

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
