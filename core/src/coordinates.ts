import type { LatLng } from './geo';
import { parseDecimal } from './text';

// A comma may also be the decimal mark, so it is the last to be tried.
const SEPARATORS = [/[;\t]/, /,\s+/, /(?<=[NS])\s+/i, /\s+/, /,/];

const HEMISPHERES = { lat: /(?:N|(S))\s*$/i, lng: /(?:E|(W))\s*$/i };

/** Reads "-0,12" or "0.12° W". NaN if it is neither. */
function parseDegrees(typed: string, axis: keyof LatLng): number {
  const letter = HEMISPHERES[axis].exec(typed);
  if (!letter) return parseDecimal(typed);
  const degrees = Math.abs(parseDecimal(typed.slice(0, letter.index)));
  return letter[1] ? -degrees : degrees;
}

/** What was typed into the field of one axis: that number, or a whole pair as map apps copy it. */
export function parseCoordinates(typed: string, axis: keyof LatLng): Partial<LatLng> {
  const single = parseDegrees(typed, axis);
  if (!Number.isNaN(single)) return { [axis]: single };
  const text = typed.replace(/[()]/g, '').trim();
  for (const separator of SEPARATORS) {
    const [first = '', second = '', ...more] = text.split(separator);
    const pair = { lat: parseDegrees(first, 'lat'), lng: parseDegrees(second, 'lng') };
    if (!more.length && !Number.isNaN(pair.lat + pair.lng)) return pair;
  }
  return { [axis]: NaN };
}
