import type { Fact, ReportPresentation } from '@patrol/core';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { printable } from './fonts';
import {
  cautions,
  cell,
  COLORS,
  CONTENT_WIDTH,
  inPairs,
  MARGIN,
  PANEL_PADDING,
  paragraph,
  STYLES,
  TABLE_RULES,
} from './look';
import type { PrintedPhotos } from './photos';
import { drawSection, type Pictures } from './sections';
import type { Manuscript } from './typesetter';

/** A report with what its pages say about themselves. */
export interface Proof extends ReportPresentation {
  companyName: string | null;
  timeZone: string;
  printedAt: string;
}

const SUBSTITUTION_NOTE =
  'A character that this font lacks is printed as its Unicode code point, [U+…]. The app shows the original text.';

const identity = ({ typeLabel, reference }: Proof): string =>
  [typeLabel, reference].filter(Boolean).join(' · ');

function pageHeader(proof: Proof): Content {
  const notice: Content[] = proof.unapprovedNotice
    ? [{ text: proof.unapprovedNotice, style: 'fault', alignment: 'right', marginTop: 4 }]
    : [];
  return {
    margin: [MARGIN, 32, MARGIN, 0],
    stack: [
      {
        columns: [
          {
            text: proof.companyName ?? '',
            style: 'heading',
            width: CONTENT_WIDTH * 0.7,
            maxHeight: 16,
          } as Content,
          { text: identity(proof), style: 'heading', alignment: 'right' },
        ],
      },
      { canvas: [{ type: 'rect', x: 0, y: 2, w: CONTENT_WIDTH, h: 2, color: COLORS.text }] },
      ...notice,
    ],
  };
}

const pageFooter = (proof: Proof, substituted: boolean): Content => ({
  margin: [MARGIN, 12, MARGIN, 0],
  style: 'detail',
  stack: [
    {
      columns: [
        `Times are in the ${proof.timeZone} time zone. Printed ${proof.printedAt}.`,
        { text: 'Page {page} of {pages}', alignment: 'right', width: 'auto' },
      ],
    },
    ...(substituted ? [SUBSTITUTION_NOTE] : []),
  ],
});

function summaryPanel(facts: Fact[]): Content {
  const entry = (fact: Fact | undefined): TableCell =>
    fact
      ? cell(
          paragraph(fact.label.toUpperCase(), 'caption'),
          paragraph(fact.value, 'strong'),
          paragraph(fact.detail, 'detail'),
          cautions(fact.cautions),
        )
      : cell();
  const width = CONTENT_WIDTH / 2 - 2 * PANEL_PADDING;
  const body = inPairs(facts).map((pair) => pair.map(entry));
  return { marginTop: 8, table: { widths: [width, width], body }, layout: 'panel' };
}

export function layOutProof(original: Proof, printed: PrintedPhotos): Manuscript {
  const { data: proof, substituted } = printable(original);
  const pictures: Pictures = { rows: photosOf(proof), printed };
  // On paper the photos are an appendix, so that the approval stays with what it approves.
  const sections = proof.sections.toSorted(
    (a, b) => Number(a.type === 'photos') - Number(b.type === 'photos'),
  );
  return {
    definition: {
      info: { title: identity(original), author: original.companyName ?? '' },
      language: 'en',
      pageSize: 'A4',
      pageMargins: [MARGIN, proof.unapprovedNotice ? 74 : 64, MARGIN, 58],
      defaultStyle: { font: 'Roboto', fontSize: 9.5, lineHeight: 1.15, color: COLORS.text },
      styles: STYLES,
      header: pageHeader(proof),
      content: [
        { stack: paragraph(proof.title, 'title'), marginTop: 4 },
        summaryPanel(proof.summary),
        ...sections.map((section) => drawSection(section, pictures)),
      ],
    },
    footer: pageFooter(proof, substituted),
    tableRules: TABLE_RULES,
  };
}

export const photosOf = ({ sections }: ReportPresentation): Pictures['rows'] =>
  sections.flatMap((section) => (section.type === 'photos' ? section.rows : []));
