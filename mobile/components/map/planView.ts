import type { LatLng } from '@patrol/core';
import { DEGREE_M, lngDegreeM, lngNear, tidyPoint } from './geometry';
import { FIT_MARGIN } from './MapControls';
import type { Frame } from './types';

export interface Size {
  width: number;
  height: number;
}

/** A flat projection about the middle of the plan, true to scale at the size of a site. */
export interface PlanView extends Size {
  center: LatLng;
  metresPerPixel: number;
}

export function project(view: PlanView, point: LatLng): { x: number; y: number } {
  const { center, metresPerPixel, width, height } = view;
  const eastM = (lngNear(point.lng, center.lng) - center.lng) * lngDegreeM(center.lat);
  const northM = (point.lat - center.lat) * DEGREE_M;
  return { x: width / 2 + eastM / metresPerPixel, y: height / 2 - northM / metresPerPixel };
}

export function unproject(view: PlanView, x: number, y: number): LatLng {
  const { center, metresPerPixel, width, height } = view;
  return tidyPoint({
    lat: center.lat - ((y - height / 2) * metresPerPixel) / DEGREE_M,
    lng: center.lng + ((x - width / 2) * metresPerPixel) / lngDegreeM(center.lat),
  });
}

export function panned(view: PlanView, dx: number, dy: number): PlanView {
  return { ...view, center: unproject(view, view.width / 2 - dx, view.height / 2 - dy) };
}

export function zoomed(view: PlanView, steps: number): PlanView {
  return {
    ...view,
    metresPerPixel: Math.max(0.05, Math.min(150_000, view.metresPerPixel / 2 ** steps)),
  };
}

export function fitted({ center, latSpan, lngSpan }: Frame, size: Size): PlanView {
  const { controls, edge } = FIT_MARGIN;
  const metresPerPixel = Math.max(
    (lngSpan * lngDegreeM(center.lat)) / Math.max(1, size.width - controls - edge),
    (latSpan * DEGREE_M) / Math.max(1, size.height - 2 * edge),
  );
  return panned({ ...size, center, metresPerPixel }, (edge - controls) / 2, 0);
}

/** The longest round distance that fits in 90 pixels. */
export function scaleBar({ metresPerPixel }: PlanView): { pixels: number; label: string } {
  const room = 90 * metresPerPixel;
  const power = 10 ** Math.floor(Math.log10(room));
  const metres = power * ([5, 2].find((step) => step * power <= room) ?? 1);
  return {
    pixels: metres / metresPerPixel,
    label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
  };
}
