import type { LatLng } from '@patrol/core';

export interface MapPin extends LatLng {
  id: string;
  /** Drawn inside the pin: a number or initials. */
  label?: string;
  title: string;
  radiusM?: number;
  shape: 'checkpoint' | 'property' | 'officer' | 'scan';
  tone: 'normal' | 'done' | 'next' | 'alert' | 'muted';
  /** Drawn where it claims to be, but the view does not stretch to take it in. */
  stray?: boolean;
}

export interface MapPosition extends LatLng {
  accuracyM: number | null;
  timestamp?: number;
}

export interface MapContent {
  pins: readonly MapPin[];
  position?: MapPosition | null;
  /** Unbroken stretches of a track. The gaps between them are not joined. */
  trails?: readonly (readonly LatLng[])[];
  /** Where to look while there is nothing to show. */
  center?: LatLng | null;
}

export interface SiteMapProps extends MapContent {
  onPressPin?: (id: string) => void;
  onPressMap?: (point: LatLng) => void;
  height?: number;
  /** Takes all the room of a screen that does not scroll. */
  fill?: boolean;
  /** The view fits the content again whenever this changes. */
  fitKey?: string | number;
  label?: string;
}

/** The area to show. A new object asks the map to move there. */
export interface Frame {
  center: LatLng;
  latSpan: number;
  lngSpan: number;
}

/** What each back end draws from. */
export interface CanvasProps extends SiteMapProps {
  frame: Frame;
  onRecentre: () => void;
}
