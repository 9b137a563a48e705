import {
  LIMITS,
  type AlarmRow,
  type ChecklistRow,
  type CheckpointRow,
  type CheckpointVisit,
  type Fact,
  type PhotoRow,
  type ReportSection,
} from '@patrol/core';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { cautions, cell, CONTENT_WIDTH, GUTTER, headedTable, inPairs, paragraph } from './look';
import type { PrintedPhotos } from './photos';

export interface Pictures {
  rows: PhotoRow[];
  printed: PrintedPhotos;
}

const PHOTO_BOX: [number, number] = [(CONTENT_WIDTH - GUTTER) / 2, 183];
/** Moving a longer text whole to the next page would leave most of this one empty. */
const SHORT_TEXT_CHARACTERS = 600;

function seePhotos(ids: (string | null)[], { rows }: Pictures): Content[] {
  const numbers = rows.flatMap(({ id }, index) => (ids.includes(id) ? index + 1 : []));
  return numbers.length
    ? paragraph(`See photo${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')}`, 'detail')
    : [];
}

const factRow = (fact: Fact): TableCell[] => [
  cell(paragraph(fact.label, 'label')),
  cell(paragraph(fact.value), paragraph(fact.detail, 'detail'), cautions(fact.cautions)),
];

function checklistRow(row: ChecklistRow, pictures: Pictures): TableCell[] {
  const style = row.state === 'ok' ? 'strong' : row.state === 'not_applicable' ? 'label' : 'fault';
  return [
    cell(paragraph(row.stateLabel, style)),
    cell(
      paragraph(row.label, row.note ? 'strong' : 'plain'),
      paragraph(row.reading && `Reading: ${row.reading}`, 'strong'),
      paragraph(row.note),
      seePhotos([row.photoId], pictures),
      paragraph(row.incidentId && 'An incident report was started from this item', 'detail'),
    ),
  ];
}

function checkpointRows(row: CheckpointRow, pictures: Pictures): TableCell[][] {
  const { position, walkedPosition, visits } = row;
  const visitCells = (visit: CheckpointVisit | undefined): TableCell[] => [
    cell(paragraph(visit?.time), paragraph(visit?.distance, 'detail')),
    cell(
      paragraph((visit ?? row).stateLabel, visit?.state === 'scanned' ? 'strong' : 'fault'),
      paragraph(visit?.arrival, 'detail'),
      paragraph(visit?.note),
      seePhotos(visit?.photoIds ?? [], pictures),
      cautions(visit?.cautions ?? []),
    ),
  ];
  return [
    [
      cell(paragraph(String(position ?? '–'), 'label')),
      cell(paragraph(row.label), cautions(position ? [] : ['Not on the route'])),
      cell(paragraph(String(walkedPosition ?? '–'), 'label')),
      ...visitCells(visits[0]),
    ],
    ...visits
      .slice(1)
      .map((visit) => [
        cell(),
        cell(paragraph('Also recorded there', 'detail')),
        cell(),
        ...visitCells(visit),
      ]),
  ];
}

const timelineRow = (row: AlarmRow): TableCell[] => [
  cell(paragraph(row.time)),
  cell(paragraph(row.elapsed)),
  cell(
    paragraph(row.label, 'strong'),
    paragraph([row.byName, row.place].filter(Boolean).join(' · '), 'detail'),
    paragraph(row.arrival, 'detail'),
    paragraph(row.note),
    cautions(row.cautions),
  ),
];

function photoCell(row: PhotoRow | undefined, { printed }: Pictures): TableCell {
  if (!row) return cell();
  const image = printed.get(row.id);
  const unprinted =
    image === null
      ? `A PDF shows its first ${LIMITS.photosPerPdf} photos. This one is in the app`
      : 'The stored photo could not be read';
  const absence = row.awaited ? 'Not yet received from the phone' : unprinted;
  return cell(
    image ? [{ image, fit: PHOTO_BOX, margin: [0, 4, 0, 4] }] : [],
    paragraph(row.caption, 'strong'),
    paragraph(row.time && `Taken ${row.time}`, 'detail'),
    cautions(image ? row.cautions : [absence]),
  );
}

export function drawSection(section: ReportSection, pictures: Pictures): Content {
  const { heading } = section;
  switch (section.type) {
    case 'facts':
      return headedTable(heading, [{ share: 0.3 }, { share: 0.7 }], section.rows.map(factRow));
    case 'checklist':
      return headedTable(
        heading,
        [{ share: 0.3 }, { share: 0.7 }],
        section.rows.map((row) => checklistRow(row, pictures)),
      );
    case 'checkpoints':
      return headedTable(
        heading,
        [
          { share: 0.06, title: 'Route' },
          { share: 0.23, title: 'Checkpoint' },
          { share: 0.08, title: 'Walked' },
          { share: 0.3, title: 'Time and distance' },
          { share: 0.33, title: 'Record' },
        ],
        section.rows.flatMap((row) => checkpointRows(row, pictures)),
      );
    case 'timeline':
      return headedTable(
        heading,
        [
          { share: 0.306, title: 'Time' },
          { share: 0.154, title: 'Since dispatch' },
          { share: 0.54, title: 'Step' },
        ],
        section.rows.map(timelineRow),
      );
    case 'text':
      return headedTable(
        heading,
        [{ share: 1 }],
        section.text.split(/\n\s*\n/).map((text) => [cell(paragraph(text))]),
        { layout: 'open', wholeRows: section.text.length <= SHORT_TEXT_CHARACTERS },
      );
    case 'photos':
      return headedTable(
        heading,
        [{ share: 0.5 }, { share: 0.5 }],
        inPairs(section.rows).map((pair) => pair.map((row) => photoCell(row, pictures))),
        { layout: 'open' },
      );
  }
}
