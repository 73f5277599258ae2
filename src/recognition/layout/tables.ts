import { median } from '@/domain/numbers';

import { dropBetween, type Piece, rowsOf, stacksOf } from './pieces';

const FEWEST_COLUMNS = 3;

/** If the rows are a table's, joins each cell's wrapped lines, so that a row is read cell by cell. */
export function tableRowsOf(rows: Piece[][]): Piece[][] | null {
  const columns = stacksOf(rows.flat());
  if (columns.length < FEWEST_COLUMNS) return null;
  const cellsOf = (row: Piece[]): Piece[][] => columns.map((column) => row.filter((piece) => column.includes(piece)));
  const isFull = (row: Piece[]): boolean => cellsOf(row).every((cell) => cell.length > 0);

  const drops = dropsOf(rows);
  const leading = Math.min(...columns.flatMap((column) => dropsOf(rowsOf(column))));
  const dropsToFullRows = drops.filter((_, index) => isFull(rows[index + 1]));
  const dropBetweenRows = dropsToFullRows.length > 0 ? median(dropsToFullRows) : leading;

  // A wrapped line leaves some column empty. It either sits closer than a new row would, or has no first cell.
  const tableRows = [[...rows[0]]];
  drops.forEach((drop, index) => {
    const row = rows[index + 1];
    const isClose = drop < 0.8 * dropBetweenRows || (drop < 1.15 * leading && !columns[0].includes(row[0]));
    if (isClose && !isFull(row)) tableRows[tableRows.length - 1].push(...row);
    else tableRows.push([...row]);
  });
  if (tableRows.filter(isFull).length < 2) return null;
  return tableRows.map((row) => cellsOf(row).flatMap((cell) => rowsOf(cell).flat()));
}

function dropsOf(rows: Piece[][]): number[] {
  return rows.slice(1).map((row, index) => dropBetween(rows[index][0], row[0]));
}
