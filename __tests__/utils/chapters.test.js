import { pageAt } from '../../src/utils/chapters';

const jonah = {
  id: 'JON',
  chapters: [
    ['a'],
    [
      { text: 'fish', kjv: ['1.2'] },
      { text: 'joined', lastVerse: 3, kjv: ['2.1', '2.2'] },
    ],
  ],
};

test('a KJV reference opens the edition’s own chapter and verse', () => {
  expect(pageAt(jonah, { ref: 'JON.1.2', selectsVerse: true })).toMatchObject({
    chapter: 2,
    start: 0,
    askedFor: { verse: 1, text: 'fish' },
  });
});

test('the second of two joined verses opens their row', () => {
  expect(pageAt(jonah, { chapter: 2, verse: 3 })).toMatchObject({
    start: 1,
    askedFor: null,
  });
});

test('a Psalm’s first verse opens under its numbered title', () => {
  const rows = [{ title: 'Of David' }, { text: 'verse', kjv: ['1.1'] }];
  expect(
    pageAt(
      { id: 'PSA', chapters: [rows] },
      { ref: 'PSA.1.1', selectsVerse: true },
    ),
  ).toMatchObject({ start: 0, askedFor: { verse: 2 } });
});

test('pages turn across books, and stop at the Bible’s ends', () => {
  const only = id => pageAt({ id, chapters: [['a']] }, { chapter: 1 });
  expect(pageAt(jonah, only('MIC').previous)).toMatchObject({
    chapter: 2,
    previous: { book: 'JON', chapter: 1 },
    next: { book: 'MIC', chapter: 1 },
  });
  expect(only('GEN').previous).toBeUndefined();
  expect(only('REV').next).toBeUndefined();
});
