import type { Palette } from '@/constants/theme';
import type { MapPin } from './types';

export const POSITION_NAME = 'Your position';

/** What a screen reader says: "1. Front gate". */
export function pinName({ shape, label, title }: MapPin): string {
  return label && (shape === 'checkpoint' || shape === 'scan') ? `${label}. ${title}` : title;
}

/** Screens build their pins afresh on each render, so they are compared by what they draw. */
export function pinSignature({ lat, lng, label, title, radiusM, shape, tone }: MapPin): string {
  return [lat, lng, label, title, radiusM, shape, tone].join('|');
}

export interface PinLook {
  fill: string;
  edge: string;
  text: string;
  size: number;
  corner: number;
  /** The colour and strength of the radius drawn round the pin. */
  ring: string;
  ringOpacity: number;
  layer: number;
}

export function pinLook({ shape, tone }: MapPin, colors: Palette): PinLook {
  const { background, ink, onInk, muted, surface, border, danger, onDanger } = colors;
  const tones = {
    normal: { fill: background, edge: ink, text: ink, ring: muted, layer: 2 },
    done: { fill: muted, edge: background, text: onInk, ring: border, layer: 1 },
    next: { fill: ink, edge: background, text: onInk, ring: ink, layer: 3 },
    alert: { fill: danger, edge: background, text: onDanger, ring: danger, layer: 4 },
    muted: { fill: surface, edge: border, text: muted, ring: border, layer: 0 },
  };
  const urgent = tone === 'next' || tone === 'alert';
  const size = { checkpoint: 28, property: 28, officer: 34, scan: 14 }[shape] + (urgent ? 6 : 0);
  const corner = { checkpoint: size / 2, property: 7, officer: size / 2, scan: 3 }[shape];
  return { ...tones[tone], size, corner, ringOpacity: urgent ? 0.12 : 0.06 };
}
