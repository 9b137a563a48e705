import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

// Looked up through the package, so that the bundled server finds them too.
const readFont = (weight: string): Buffer =>
  readFileSync(createRequire(import.meta.url).resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`));

export const ROBOTO = { normal: readFont('Regular'), bold: readFont('Medium') };

const faces = Object.values(ROBOTO).map((file) => create(file) as Font);

/** A copy of plain data in which each character that the font lacks reads like `[U+1F600]`. */
export function printable<Data>(original: Data): { data: Data; substituted: boolean } {
  let substituted = false;
  const spell = (character: string): string => {
    const code = character.codePointAt(0) ?? 0;
    // The font has blank glyphs for some control characters.
    if (!/\p{Cc}/u.test(character) && faces.every((face) => face.hasGlyphForCodePoint(code)))
      return character;
    substituted = true;
    return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  };
  const json = JSON.stringify(original, (_key, value: unknown) =>
    typeof value === 'string'
      ? value
          .normalize()
          .replace(/\r\n?|[\u2028\u2029]/g, '\n')
          .replace(/[\t\u202f]/g, ' ')
          .replace(/[^\n -~]/gu, spell)
      : value,
  );
  return { data: JSON.parse(json) as Data, substituted };
}
