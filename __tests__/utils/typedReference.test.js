import { checkReference, readReference } from '../../src/utils/typedReference';

const NAMES = {
  en: {
    GEN: ['Genesis', 'Gen'],
    JOB: ['Job'],
    PSA: ['Psalms'],
    SNG: ['Song of Solomon'],
    ISA: ['Isaiah'],
    JON: ['Jonah'],
    JHN: ['John', 'Jn'],
    '1CO': ['1 Corinthians'],
    PHP: ['Philippians'],
    PHM: ['Philemon'],
    '1JN': ['1 John'],
    '3JN': ['3 John'],
    JUD: ['Jude'],
  },
  de: { GEN: ['1. Mose'], JHN: ['Johannes'], '1JN': ['1. Johannes', '1Joh'] },
  fr: { GEN: ['Genèse'], ISA: ['Ésaïe'] },
  pt: { JOB: ['Jó'], JON: ['Jonas', 'Jn'], JHN: ['João', 'Jo'] },
  ja: {
    GEN: ['創世記'],
    JHN: ['ヨハネによる福音書', 'ヨハネ'],
    '1JN': ['ヨハネの第一の手紙', 'ヨハネ1', '1ヨハネ'],
  },
  ko: { GEN: ['창세기', '창'], PSA: ['시편'], '1JN': ['요한1서'] },
  zh: { PSA: ['诗篇'], JHN: ['约翰福音'], '1JN': ['约翰一书'] },
  tl: { '1CO': ['1 Corinto'] },
};

const read = (typed, language = 'en') =>
  readReference(typed, NAMES, [language]);

describe.each(['en', 'ko'])('under the %s interface', language => {
  test.each([
    ['john 3:16', 'JHN', 3, 16],
    ['Jn 3.16', 'JHN', 3, 16],
    ['  JOHN   3 : 16 ', 'JHN', 3, 16],
    ['John 3 16', 'JHN', 3, 16],
    ['john3v16', 'JHN', 3, 16],
    ['John 3:16-18', 'JHN', 3, 16],
    ['John 3:16–4:2', 'JHN', 3, 16],
    ['John 3:16, 18', 'JHN', 3, 16],
    ['John 3-4', 'JHN', 3],
    ['John 3:', 'JHN', 3],
    ['John', 'JHN', 1],
    ['1 John', '1JN', 1],
    ['1st John 4:8', '1JN', 4, 8],
    ['III John 1:2', '3JN', 1, 2],
    ['Isaiah 53', 'ISA', 53],
    ['Gen. 12:10', 'GEN', 12, 10],
    ['Psalm 119:105', 'PSA', 119, 105],
    ['song 2', 'SNG', 2],
    ['Philip 4:13', 'PHP', 4, 13],
    ['1. Mose 1,1', 'GEN', 1, 1],
    ['1Joh 4', '1JN', 4],
    ['Johannes 3,16ff.', 'JHN', 3, 16],
    ['Genèse 9.13', 'GEN', 9, 13],
    ['genese 9', 'GEN', 9],
    ['esaie 40', 'ISA', 40],
    ['Jó 1', 'JOB', 1],
    ['Jo 1', 'JHN', 1],
    ['I Corinto 13', '1CO', 13],
    ['創世記1章1節', 'GEN', 1, 1],
    ['ヨハネ３：１６', 'JHN', 3, 16],
    ['よはね　３章１６〜１８節', 'JHN', 3, 16],
    ['ヨハネ1:4', 'JHN', 1, 4],
    ['ヨハネ1 4:8', '1JN', 4, 8],
    ['Ⅰヨハネ4:8', '1JN', 4, 8],
    ['창세기 1장 1절', 'GEN', 1, 1],
    ['창1:1', 'GEN', 1, 1],
    ['시편 제23편', 'PSA', 23],
    ['요한1서 4장 8절', '1JN', 4, 8],
    ['诗篇23篇', 'PSA', 23],
    ['诗篇第一百一十九篇一百零五节', 'PSA', 119, 105],
    ['约翰福音3章16节', 'JHN', 3, 16],
    ['约翰一书四章十六节', '1JN', 4, 16],
  ])('%s is read', (...[typed, book, chapter, verse]) => {
    expect(read(typed, language)).toEqual({ book, chapter, verse });
  });
});

test('the interface’s language wins a clash', () => {
  expect(read('Jn 2', 'en').book).toBe('JHN');
  expect(read('Jn 2', 'pt').book).toBe('JON');
});

test.each([
  ['', { problem: 'unreadable' }],
  ['3:16', { problem: 'unreadable' }],
  ['John 3:x', { problem: 'unreadable' }],
  ['Hezekiah 3:16', { problem: 'unknownBook', name: 'Hezekiah' }],
  ['4 John 1', { problem: 'unknownBook', name: '4 John' }],
  ['Phil 1', { problem: 'manyBooks', name: 'Phil' }],
])('“%s” is refused with its cause', (typed, refusal) => {
  expect(read(typed)).toEqual(refusal);
});

describe('against an edition’s own numbers', () => {
  const jude = { id: 'JUD', chapters: [['a', 'b', 'c', 'd', 'e']] };
  const jonah = {
    id: 'JON',
    chapters: [['a'], ['b', { text: 'c', lastVerse: 3 }]],
  };

  test.each([
    ['Jude 5', jude, { chapter: 1, verse: 5 }],
    ['Jude 1:5', jude, { chapter: 1, verse: 5 }],
    ['Jude 1', jude, { chapter: 1 }],
    ['Jude 6', jude, { chapter: 1, verse: 6, problem: 'noVerse', last: 5 }],
    ['Jonah 2:3', jonah, { chapter: 2, verse: 3 }],
    ['Jonah 2:4', jonah, { chapter: 2, verse: 4, problem: 'noVerse', last: 3 }],
    ['Jonah 1:0', jonah, { chapter: 1, verse: 0, problem: 'noVerse', last: 1 }],
    ['Jonah 3', jonah, { chapter: 3, problem: 'noChapter', last: 2 }],
    ['Jonah 0', jonah, { chapter: 0, problem: 'noChapter', last: 2 }],
  ])('%s', (typed, text, place) => {
    expect(checkReference(read(typed), text)).toEqual({
      book: text.id,
      ...place,
    });
  });
});
