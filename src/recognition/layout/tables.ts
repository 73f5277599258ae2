import { median } from '../geometry';
import { dropBetween, type Piece, rowsOf, stacksOf } from './pieces';

const FEWEST_COLUMNS = 3;

/** If the rows are a table's, joins each cell's wrapped lines, so that a row is read cell by cell. */
export function tableRowsOf(rows: Piece[][]): Piece[][] | null {
  const columns = stacksOf(rows.flat());
  const isFull = (row: Piece[]): boolean => columns.every((column) => row.some((piece) => column.includes(piece)));
  if (columns.length < FEWEST_COLUMNS || rows.filter(isFull).length < 2) return null;

  const drops = dropsOf(rows);
  const dropBetweenRows = median(drops.filter((_, index) => isFull(rows[index + 1])));
  const leading = Math.min(...columns.flatMap((column) => dropsOf(rowsOf(column))));

  const tableRows = [[...rows[0]]];
  drops.forEach((drop, index) => {
    const row = rows[index + 1];
    const isWrapped = drop < 0.8 * dropBetweenRows || (drop < 1.15 * leading && !columns[0].includes(row[0]));
    if (isWrapped && !isFull(row)) tableRows[tableRows.length - 1].push(...row);
    else tableRows.push([...row]);
  });
  return tableRows.map((row) =>
    columns.flatMap((column) => rowsOf(row.filter((piece) => column.includes(piece))).flat()),
  );
}

function dropsOf(rows: Piece[][]): number[] {
  return rows.slice(1).map((row, index) => dropBetween(rows[index][0], row[0]));
}
