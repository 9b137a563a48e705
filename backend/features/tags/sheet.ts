import { tagHash, tagName } from '@patrol/core';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { printable } from '../pdf/fonts';
import { COLORS, CONTENT_WIDTH, inPairs, MARGIN, paragraph, STYLES } from '../pdf/look';
import type { Manuscript } from '../pdf/typesetter';

export interface TagSheet {
  companyName: string | null;
  propertyName: string;
  tags: { label: string; code: string }[];
}

/** About 4 cm, which a phone reads at arm's length by its torch. */
const CODE_SIZE = 116;
const PADDING = 16;

const CUTTING_LINES = {
  hLineWidth: [0.5],
  vLineWidth: [0.5],
  hLineColor: [COLORS.quiet],
  vLineColor: [COLORS.quiet],
  paddingLeft: [PADDING],
  paddingRight: [PADDING],
  paddingTop: [PADDING],
  paddingBottom: [PADDING],
};

/** Labels to cut out, six to a page. */
export function layOutSheet(original: TagSheet): Manuscript {
  const { companyName, propertyName, tags } = printable(original).data;
  const label = (tag: TagSheet['tags'][number] | undefined): TableCell =>
    tag
      ? {
          alignment: 'center',
          stack: [
            ...paragraph(tag.label, 'heading'),
            ...paragraph(propertyName, 'detail'),
            // A scanner needs the white margin. Level Q still reads with a quarter scratched off.
            { qr: tag.code, eccLevel: 'Q', fit: CODE_SIZE, marginTop: 16, marginBottom: 16 },
            ...paragraph(
              [companyName, `Tag ${tagName(tagHash(tag.code))}`].filter(Boolean).join(' · '),
              'detail',
            ),
          ] as Content[],
        }
      : { text: '', border: [false, false, false, false] };
  const width = CONTENT_WIDTH / 2 - 2 * PADDING;
  const body = inPairs(tags).map((pair) => pair.map(label));
  return {
    definition: {
      info: { title: `Tags · ${original.propertyName}` },
      language: 'en',
      pageSize: 'A4',
      pageMargins: MARGIN,
      defaultStyle: { font: 'Roboto', color: COLORS.text },
      styles: STYLES,
      content: [{ table: { widths: [width, width], dontBreakRows: true, body }, layout: 'cut' }],
    },
    footer: {
      margin: [MARGIN, 8, MARGIN, 0],
      style: 'detail',
      columns: [
        'Fix each tag at its checkpoint. A copy scans as well as the tag, so destroy spares and this file.',
        { text: 'Page {page} of {pages}', alignment: 'right', width: 'auto' },
      ],
    },
    tableRules: { cut: CUTTING_LINES },
  };
}
