import { drawPage, pageOf, RAIN, readLines, SCHOOL, TRAIN, write } from './pages';

test.each([
  ['English and a date among Hindi', 'आवेदन (Online form) 15/08/2026 तक भरें'],
  ['a visarga and double dandas', 'रामः वनं गच्छति ॥ ४२ ॥'],
  ['a colon as a colon', 'बैठक 11:45 पर'],
  ['rare letters', 'ऐरावत औषधालय झरना शाळा'],
  ['every reph', 'कर्म और अर्थ की पूर्ति'],
  ['dense conjuncts', 'राष्ट्रीय स्त्रियों उज्ज्वल सर्वश्रेष्ठ वैशिष्ट्य'],
  ['Marathi', 'डॉक्टरांनी दुसऱ्या दिवशी बँकेत पैसे भरले.'],
  ['Nepali', 'हामी भोलि बिहान काठमाडौं जान्छौं।'],
  ['unusual names', 'ल्हामो झ्वांग त्सेरिंग फुन्त्सोक'],
  ['misspelt words as they are printed', 'बिद्यालय में परिक्षा का आशिर्वाद'],
  ['an ellipsis', 'फिर क्या हुआ... पता नहीं'],
])('reads %s', async (_, line) => {
  expect(await readLines(pageOf([line]))).toEqual([line]);
});

test('reads light print on a dark page', async () => {
  expect(await readLines(pageOf(SCHOOL).negate({ alpha: false }))).toEqual(SCHOOL);
});

test('reads a lone page number', async () => {
  const page = drawPage(900, 1200, (pen) => {
    write(pen, SCHOOL, 80, 120);
    write(pen, ['७'], 440, 1120);
  });

  expect(await readLines(page)).toEqual([...SCHOOL, '७']);
});

test('reads both the huge title and the small print of a cover', async () => {
  const cover = drawPage(2000, 2800, (pen) => {
    write(pen, ['गोदान'], 200, 1100, 640);
    write(pen, SCHOOL, 700, 2200, 40);
  });

  expect(await readLines(cover)).toEqual(['गोदान', ...SCHOOL]);
});

test('reads the small print of a whole newspaper page', async () => {
  const column = [...SCHOOL, ...RAIN, ...TRAIN, ...SCHOOL, ...RAIN, ...TRAIN];
  const newspaper = drawPage(2900, 4096, (pen) => {
    write(pen, ['आज के मुख्य समाचार'], 100, 300, 200);
    for (let index = 0; index < 10; index++) write(pen, column, 100 + 270 * index, 500, 17);
  });

  const lines = await readLines(newspaper);

  expect(lines[0]).toBe('आज के मुख्य समाचार');
  expect(lines.filter((line) => column.includes(line)).length).toBeGreaterThan(0.95 * 10 * column.length);
});
