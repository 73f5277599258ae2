import { drawPage, RAIN, readLines, SCHOOL, TRAIN, write } from './pages';

function ruledTable(rows: string[][], edges: number[]) {
  return drawPage(1500, 800, (pen) => {
    let top = 60;
    for (const row of rows) {
      const cells = row.map((cell) => cell.split('\n'));
      const height = 24 + 48 * Math.max(...cells.map((lines) => lines.length));
      cells.forEach((lines, column) => {
        pen.strokeRect(edges[column], top, edges[column + 1] - edges[column], height);
        write(pen, lines, edges[column] + 20, top + 46);
      });
      top += height;
    }
  });
}

const oneLineEach = (rows: string[][]) => rows.map((row) => row.join(' ').replaceAll('\n', ' '));

test.each([
  ['across', 'गाँव और शहर के आज के मुख्य समाचार', 150],
  ['centred over', 'समाचार', 620],
])('reads a headline %s three columns, then each column', async (_, headline, x) => {
  const page = drawPage(1560, 520, (pen) => {
    write(pen, [headline], x, 110, 72);
    [SCHOOL, RAIN, TRAIN].forEach((column, index) => write(pen, column, 50 + 500 * index, 220));
  });

  expect(await readLines(page)).toEqual([headline, ...SCHOOL, ...RAIN, ...TRAIN]);
});

test('reads the whole left page of a spread before the right', async () => {
  const spread = drawPage(1400, 700, (pen) => {
    write(pen, ['पहला पाठ', '', ...SCHOOL, '', '', '२४'], 100, 100);
    write(pen, ['दूसरा पाठ', '', ...RAIN, '', '', '२५'], 800, 100);
  });

  expect(await readLines(spread)).toEqual(['पहला पाठ', ...SCHOOL, '२४', 'दूसरा पाठ', ...RAIN, '२५']);
});

test('keeps columns apart on a tilted page', async () => {
  const page = drawPage(1200, 800, (pen) => {
    pen.rotate(0.12);
    write(pen, [...SCHOOL, ...RAIN], 150, 100);
    write(pen, [...TRAIN, ...SCHOOL], 650, 100);
  });

  expect(await readLines(page)).toEqual([...SCHOOL, ...RAIN, ...TRAIN, ...SCHOOL]);
});

test('finishes one story before the headline of the next', async () => {
  const page = drawPage(1100, 800, (pen) => {
    write(pen, SCHOOL, 50, 80);
    write(pen, RAIN, 550, 80);
    write(pen, ['रेलगाड़ी अब हमारे गाँव तक'], 50, 400, 64);
    write(pen, TRAIN, 50, 490);
    write(pen, SCHOOL, 550, 490);
  });

  expect(await readLines(page)).toEqual([...SCHOOL, ...RAIN, 'रेलगाड़ी अब हमारे गाँव तक', ...TRAIN, ...SCHOOL]);
});

test('reads a contents page one entry a line, without its leader dots', async () => {
  const entries = [
    ['हमारा गाँव', '12'],
    ['बारिश का मौसम', '27'],
    ['नई रेलगाड़ी', '43'],
    ['मेले की सैर', '58'],
  ];
  const page = drawPage(1000, 500, (pen) => {
    entries.forEach(([title, number], row) => {
      const y = 100 + 64 * row;
      write(pen, [title], 80, y);
      for (let x = 830; x > 95 + pen.measureText(title).width; x -= 10) write(pen, ['.'], x, y);
      write(pen, [number], 860, y);
    });
  });

  expect(await readLines(page)).toEqual(oneLineEach(entries));
});

test('reads a ruled table one row a line', async () => {
  const rows = [
    ['नाम', 'कक्षा', 'अंक'],
    ['सीमा वर्मा', 'आठवीं', '92'],
    ['मोहन लाल', 'सातवीं', '85'],
  ];

  expect(await readLines(ruledTable(rows, [60, 400, 700, 900]))).toEqual(oneLineEach(rows));
});

test('reads a wrapped cell to its end before the next cell', async () => {
  const rows = [
    ['21', `${SCHOOL[0]}\n${SCHOOL[1]}`, `${RAIN[0]}\n${RAIN[1]}`],
    ['22', `${SCHOOL[2]}\n${SCHOOL[3]}\n${SCHOOL[4]}`, RAIN[2]],
    ['23', TRAIN[0], `${RAIN[3]}\n${RAIN[4]}`],
  ];

  expect(await readLines(ruledTable(rows, [60, 180, 720, 1260]))).toEqual(oneLineEach(rows));
});
