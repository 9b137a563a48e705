import type { Content, ContentTable, StyleDictionary, TableCell } from 'pdfmake/interfaces';
import type { TableRules } from './typesetter';

export const COLORS = {
  text: '#111111',
  quiet: '#666666',
  surface: '#F5F5F5',
  rule: '#E8E8E8',
  caution: '#A32D2D',
};

export const MARGIN = 48;
/** Of A4, in points. */
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;
export const GUTTER = 10;
export const PANEL_PADDING = 12;

const HEADED: TableRules = {
  hLineColor: [COLORS.text, COLORS.text, COLORS.rule],
  vLineWidth: [0],
  paddingLeft: [0, GUTTER],
  paddingRight: [0],
  paddingTop: [3.5],
  paddingBottom: [2],
};

export const TABLE_RULES = {
  ruled: { ...HEADED, hLineWidth: [0, 0.8, 0.5] },
  open: { ...HEADED, hLineWidth: [0, 0.8, 0] },
  panel: {
    hLineWidth: [0],
    vLineWidth: [0],
    fillColor: [COLORS.surface],
    paddingLeft: [PANEL_PADDING],
    paddingRight: [PANEL_PADDING],
    paddingTop: [10, 0],
    paddingBottom: [7],
  },
} satisfies Record<string, TableRules>;

export const STYLES = {
  title: { fontSize: 22, bold: true, lineHeight: 1 },
  heading: { fontSize: 11.5, bold: true },
  caption: { fontSize: 7.5, bold: true, color: COLORS.quiet },
  plain: {},
  strong: { bold: true },
  label: { color: COLORS.quiet },
  detail: { fontSize: 8.5, color: COLORS.quiet },
  caution: { fontSize: 8.5, bold: true, color: COLORS.caution },
  fault: { bold: true, color: COLORS.caution },
} satisfies StyleDictionary;
export type StyleName = keyof typeof STYLES;

/**
 * Lets a line break every few characters, and after each spelled-out code point. Left to itself, or
 * told to break anywhere, pdfmake takes time that grows with the square of the run's length.
 */
const breakable = (run: string): Content[] =>
  (run.match(/\[U\+\w{4,6}\]|.[^[]{0,9}/g) ?? []).flatMap((piece) => [
    piece.slice(0, -1),
    { text: piece.slice(-1), wordBreak: 'break-all' },
  ]);

/** A paragraph, or none for no text. Runs too long to be words still wrap. */
export function paragraph(text: string | null | undefined, style: StyleName = 'plain'): Content[] {
  if (!text) return [];
  const runs = text.split(/(\S{40,})/).flatMap((run, index) => (index % 2 ? breakable(run) : run));
  return [{ text: runs, style }];
}

export const cautions = (texts: string[]): Content[] => paragraph(texts.join(' · '), 'caution');

/** For two columns. */
export const inPairs = <Item>(items: Item[]): (Item | undefined)[][] =>
  items.flatMap((item, index) => (index % 2 ? [] : [[item, items[index + 1]]]));

export const cell = (...paragraphs: Content[][]): TableCell => ({ stack: paragraphs.flat() });

export interface Column {
  /** Its part of the page's width. */
  share: number;
  title?: string;
}

interface TableOptions {
  layout?: 'ruled' | 'open';
  /** False lets a row run on to the next page. */
  wholeRows?: boolean;
}

/** A table under a heading, which stays with the first row and repeats on a new page. */
export function headedTable(
  heading: string,
  columns: Column[],
  rows: TableCell[][],
  { layout = 'ruled', wholeRows = true }: TableOptions = {},
): ContentTable {
  const head: TableCell[][] = [
    columns.map((_, index) =>
      index ? '' : { text: heading, style: 'heading', colSpan: columns.length },
    ),
  ];
  if (columns.some(({ title }) => title))
    head.push(columns.map(({ title = '' }) => ({ text: title.toUpperCase(), style: 'caption' })));
  // Fixed widths: pdfmake would widen a flexible column to its longest word, off the page.
  const room = CONTENT_WIDTH - GUTTER * (columns.length - 1);
  return {
    marginTop: 12,
    table: {
      widths: columns.map(({ share }) => share * room),
      headerRows: head.length,
      keepWithHeaderRows: wholeRows ? 1 : 0,
      dontBreakRows: wholeRows,
      body: [...head, ...rows],
    },
    layout,
  };
}
