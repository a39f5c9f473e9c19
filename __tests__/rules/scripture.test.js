import {
  chapterCount,
  chapterRows,
  placeOf,
  verseAt,
} from '../../rules/scripture.js';

const book = {
  id: 'PSA',
  chapters: [
    ['one', {}, { text: 'three and four', lastVerse: 4 }, 'five'],
    [
      { title: 'Of David', kjv: ['2.1'] },
      { text: 'first half,', kjv: ['2.1'] },
      { text: 'second half', kjv: ['2.1'] },
      { text: 'lead-in', kjv: ['3.1'] },
    ],
    [
      { title: 'A song', text: 'line\nline' },
      { text: 'two and three', kjv: ['3.2', '3.3'] },
      { text: 'extra', kjv: [] },
    ],
  ],
};

describe('verseAt', () => {
  test.each([
    ['a plain verse', '1.5', { text: 'five', chapter: 1, verse: 5 }],
    ['an omitted verse', '1.2', null],
    ['a verse beyond the book', '9.1', null],
    [
      'joined verses',
      '1.4',
      { text: 'three and four', chapter: 1, verse: 3, lastVerse: 4 },
    ],
    [
      'a split verse after a numbered title',
      '2.1',
      { text: 'first half, second half', chapter: 2, verse: 2, lastVerse: 3 },
    ],
    [
      'a verse with a folded title, split by a chapter break',
      '3.1',
      { text: 'line\nline', chapter: 3, verse: 1 },
    ],
    ['a merged verse', '3.3', { text: 'two and three', chapter: 3, verse: 2 }],
  ])('%s', (_, place, verse) => {
    expect(verseAt(book, `PSA.${place}`)).toEqual(verse);
  });

  test('puts no space between the halves of a Chinese verse', () => {
    const chapters = [['上，', { text: '下。', kjv: ['1.1'] }]];
    expect(verseAt({ id: '3JN', chapters }, '3JN.1.1').text).toBe('上，下。');
  });
});

describe('chapterRows', () => {
  test('has own numbers, and null for an omitted verse', () => {
    expect(chapterCount(book)).toBe(3);
    expect(chapterRows(book, 1)).toEqual([
      { verse: 1, text: 'one', ref: 'PSA.1.1' },
      { verse: 2, text: null, ref: 'PSA.1.2' },
      { verse: 3, lastVerse: 4, text: 'three and four', ref: 'PSA.1.3' },
      { verse: 5, text: 'five', ref: 'PSA.1.5' },
    ]);
  });

  test('shows titles, and gives every row a KJV reference', () => {
    expect(chapterRows(book, 2)[0]).toEqual({
      verse: 1,
      text: 'Of David',
      ref: 'PSA.2.1',
    });
    expect(chapterRows(book, 3)).toEqual([
      { verse: 1, text: 'A song\nline\nline', ref: 'PSA.3.1' },
      { verse: 2, text: 'two and three', ref: 'PSA.3.2' },
      { verse: 3, text: 'extra', ref: 'PSA.3.2' },
    ]);
  });

  test('is empty for a chapter that the book lacks', () => {
    expect(chapterRows(book, 4)).toEqual([]);
  });
});

test.each([
  ['PSA.1.2', 1, 2],
  ['PSA.1.4', 1, 3],
  ['PSA.2.1', 2, 2],
  ['PSA.3.9', 3, 2],
  ['PSA.7.4', 3, 1],
])('placeOf %s is %i:%i', (ref, chapter, verse) => {
  expect(placeOf(book, ref)).toEqual({ chapter, verse });
});
