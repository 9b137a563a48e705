/** Counts as people do for a limit: an emoji or a rare letter is one, not two. */
export const countCharacters = (text: string): number => [...text].length;

// The zero of each script whose digits phone keypads offer.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero === undefined ? digit : String(code - zero);
}

/** A typed number in Western digits with a point, and with all its zeros. Null if it is no number. */
export function plainDecimal(typed: string): string | null {
  const plain = typed
    .normalize('NFKC')
    .replace(/[\u0660-\u1049]/g, westernDigit)
    .replace(/[,\u066b]/, '.')
    .replace(/[\u2212\u2013]/, '-')
    .replace(/\s|°\s*$/g, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? plain : null;
}

/** Reads a typed number, with a decimal point or comma. NaN if it is no number. */
export const parseDecimal = (typed: string): number => Number(plainDecimal(typed) ?? NaN);

export const plural = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
