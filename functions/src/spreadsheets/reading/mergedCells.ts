import type { Unzipped } from 'fflate';
import { columnNumber, type GridRow } from './grid';
import { attribute, partOf, tagsIn } from './workbookXml';

/** Ranges such as "C2:C9". */
export function mergesIn(worksheet: string): string[] {
  return tagsIn(worksheet, 'mergeCell').map(tag => attribute(tag, 'ref'));
}

/** Files each worksheet's ranges under the name that its tab shows. */
export function mergesBySheet(
  parts: Unzipped,
  byPath: Map<string, string[]>,
): Map<string, string[]> {
  const paths = new Map(
    tagsIn(partOf(parts, 'xl/_rels/workbook.xml.rels'), 'Relationship').map(tag => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target').replace(/^(\/xl\/)?/, 'xl/'),
    ]),
  );
  return new Map(
    tagsIn(partOf(parts, 'xl/workbook.xml'), 'sheet').map(tag => [
      attribute(tag, 'name'),
      byPath.get(paths.get(attribute(tag, 'r:id')) ?? '') ?? [],
    ]),
  );
}

/** A cell that spans several rows is stored in the first alone, but speaks for them all. */
export function fillMerged(rows: GridRow[], merges: string[]): GridRow[] {
  const places = new Map(rows.map((row, place) => [row.number, place]));
  for (const merge of merges) {
    const [, letters = '', first, last] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(merge) ?? [];
    const column = columnNumber(letters) - 1;
    for (let place = places.get(Number(first)) ?? rows.length; ; place++) {
      const [above, row] = [rows[place], rows[place + 1]];
      if (!above?.cells[column] || row?.cells[column] !== '' || row.number > Number(last)) break;
      row.cells[column] = above.cells[column];
      (row.merged ??= []).push(column);
      if (above.numeric.includes(column)) row.numeric.push(column);
    }
  }
  return rows;
}
