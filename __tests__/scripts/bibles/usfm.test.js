import { cleanBook } from '../../../scripts/bibles/cleaning/cleanBook.js';
import { readUsfm } from '../../../scripts/bibles/usfm/readUsfm.js';

const usfm = String.raw;

const read = (...texts) =>
  readUsfm(
    texts.map((text, index) => ({
      name: `${index + 1}.usfm`,
      bytes: Buffer.from(text),
    })),
  );

const OPENING = '\\id GEN\n\\c 1\n\\p\n';

const textsOf = body =>
  cleanBook('NEW', 'GEN', read(OPENING + body).books.GEN).map(row => row.text);

test.each([
  ['a footnote', usfm`\v 1 One\f + \fr 1:1 \ft Or \+nd X\+nd*\f*, two.`],
  ['a spaced note', usfm`\v 1 One \f + \ft Or\f*,~two.`],
  ['a cross reference', usfm`\v 1 \x - \xo 1:1 \xt Ps 8\x*One, two.`],
  ['word attributes', usfm`\v 1 \w One|strong="H1"\w*, \wj \+w two|x\+w*.\wj*`],
  [
    'alignment',
    usfm`\v 1 \zaln-s |x-lemma="a"\*\w One|x-o="1"\w*\zaln-e\*,
      \zaln-s |x-lemma="b"\*\w two|x-o="1"\w*\zaln-e\*. \ts\*`,
  ],
  ['a heading', usfm`\v 1 One, \s1 The \nd Lord\nd* \r (Mark 1) \p two.`],
  ['a Psalm title', usfm`\d Of David \q1 \v 1 One, two. \qa Beth`],
  ['a figure', usfm`\v 1 One, \fig A map|src="a.png"\fig*two.`],
  ['a sidebar', usfm`\v 1 One, two. \esb \ms Aside \p Words \esbe`],
  ['another number', usfm`\v 1 \va 2\va* \vp 1b\vp* One, \add two\add*.`],
  ['parts of a verse', usfm`\v 1a One, \v 1b two.`],
  ['a wrapped line', '\\v 1\nOne,\r\ntwo.\r\n'],
])('%s leaves only the verse', (_, body) => {
  expect(textsOf(body)).toEqual(['One, two.']);
});

test('poetry keeps its lines', () => {
  expect(
    textsOf(usfm`\v 1 He said: \q1 One \q2 two \b \m Then \q1 \v 2 Three`),
  ).toEqual(['He said:\nOne\ntwo\nThen', 'Three']);
});

test('a title with a number of its own is kept, and an empty verse is not', () => {
  expect(textsOf(usfm`\v 1 \d Of David \q1 \v 2 [2] \f + \ft No\f*`)).toEqual([
    'Of David',
    '',
  ]);
});

test('a title inside verse 1 is set apart, and one after a verse is not', () => {
  const body = usfm`\d \v 1 Of David \q1 One \d Beth \v 2 Two`;
  expect(cleanBook('NEW', 'GEN', read(OPENING + body).books.GEN)).toEqual([
    { chapter: 1, verse: 1, title: 'Of David', text: 'One' },
    { chapter: 1, verse: 2, text: 'Two' },
  ]);
});

test('reads a BOM, an introduction and joined verses', () => {
  const { books } = read(
    '\ufeff' + usfm`\id gen - Test \mt1 Genesis \ip About \c 2 \p \v 3-4 Both`,
  );
  expect(books.GEN).toEqual([
    { chapter: 2, verse: 3, lastVerse: 4, text: ' Both' },
  ]);
});

test('skips front matter, the deuterocanon and empty books', () => {
  expect(
    read(usfm`\id FRT \p Hello`, usfm`\id TOB \v x`, usfm`\id RUT \c 1 \v 1`),
  ).toEqual({ books: {}, skipped: ['FRT', 'TOB', 'RUT'] });
});

test.each([
  ['\\v 1 A\n\\v two', 5, 'needs a verse number'],
  ['\\v 5-3 A', 4, 'needs a verse number'],
  ['\\v 1-2 A\r\n\\v 2 B', 5, 'verse 1:2 appears twice'],
  ['\\v 1 A\n\\c\n\\v 1 B', 5, 'needs a chapter number'],
  ['\\c 1', 4, 'chapter 1 appears twice'],
  [
    '\\v 1 A\\f + \\ft note\n\\v 2 B\\f + \\ft note\\f*',
    4,
    '\\f is never closed',
  ],
  ['\\v 1 \\w A|strong="H1" and \\w B\\w*', 4, '\\w is never closed'],
  ['\\v 1 A note\\f*', 4, 'closes nothing'],
  ['\\v 1 A\n\\vv 2 B', 5, '\\vv is not a USFM marker'],
  ['\\id GNE', 4, '"GNE" is not a USFM book code'],
  ['\\id EXO\n\\v 1 A', 5, 'before any \\c'],
  ['\\id GEN', 4, 'GEN is also in 1.usfm'],
])('%j is refused at line %i', (body, line, reason) => {
  expect(() => read(OPENING + body)).toThrow(`1.usfm, line ${line}: `);
  expect(() => read(OPENING + body)).toThrow(reason);
});

test('refuses what is not USFM or not UTF-8', () => {
  expect(() => read('Genesis 1')).toThrow('1.usfm, line 1: a USFM file starts');
  expect(() => read(Buffer.from(`${OPENING}\\v 1 créa`, 'latin1'))).toThrow(
    '1.usfm, line 4: save the file as UTF-8',
  );
});
