import { deriveExercises } from '../../../scripts/content/exercises/index.js';
import { createLexicon } from '../../../scripts/content/exercises/lexicon.js';
import { dropUnmatchedQuotes } from '../../../scripts/content/exercises/quotes.js';
import { studyUsage } from '../../../scripts/content/exercises/usage.js';
import { readLanguage } from '../../../scripts/content/sources.js';

const lexiconOf = (code, glossary = {}) =>
  createLexicon(code, { ...readLanguage(code), glossary });

const wordsOf = (code, text, glossary) =>
  lexiconOf(code, glossary)
    .words(text)
    .map(word => word.text);

const derive = (code, text, types, corpus = []) => {
  const lexicon = lexiconOf(code);
  const steps = ['verse', ...types].map(type => ({ type, ref: 'GEN.1.1' }));
  return deriveExercises({ steps }, [{ text, retelling: '' }], {
    lexicon,
    usage: studyUsage([text, ...corpus], lexicon),
  });
};

const tilesOf = (code, text) =>
  derive(code, text, ['order'])[1]?.tiles.join('|');

describe('splitting words', () => {
  test.each([
    [
      'en',
      '¶ “The LORD’s mercy,” he said — twice.',
      'The|LORD’s|mercy|he|said|twice',
    ],
    ['en', 'his sons’ wives, called ‘woman’', 'his|sons’|wives|called|woman'],
    ['en', 'about 5,000 men', 'about|5,000|men'],
    ['fr', '« Suis-je sur l’abîme ? »', 'Suis-je|sur|l’abîme'],
    ['es', '¿Dónde estás tú?', 'Dónde|estás|tú'],
    ['tl', "Nguni't siya'y narito", "Nguni't|siya'y|narito"],
    [
      'ko',
      '태초에 하나님이 천지를 창조하시니라',
      '태초에|하나님이|천지를|창조하시니라',
    ],
    [
      'ja',
      'はじめに神は天と地とを創造された。',
      'はじめに|神は|天と|地とを|創造された',
    ],
    ['zh', '起初，神创造天地。', '起初|神|创造|天地'],
    ['zh', '他的果子熟了', '他的|果子|熟了'],
  ])('%s: %s', (code, text, words) => {
    expect(wordsOf(code, text).join('|')).toBe(words);
  });

  test('a glossary name stays whole', () => {
    const text = '耶和华对亚伯兰说';
    expect(wordsOf('zh', text, { Abel: '亚伯', Abram: '亚伯兰' })).toEqual([
      '耶和华',
      '对',
      '亚伯兰',
      '说',
    ]);
  });
});

test.each([
  ['He said, “Come here.', 'He said, Come here.'],
  ['and stay.” Then he said, “Go.”', 'and stay. Then he said, “Go.”'],
  ['“He said, ‘Go.’', 'He said, ‘Go.’'],
  ['“the sons’ wives didn’t go.’ ”', '“the sons’ wives didn’t go. ”'],
  ['言われた、「光あれ。', '言われた、光あれ。'],
  ['Er rief: „Komm!“ und »Geh!«', 'Er rief: „Komm!“ und »Geh!«'],
])('only unmatched quotation marks are dropped: %s', (text, shown) => {
  expect(dropUnmatchedQuotes(text)).toBe(shown);
});

describe('order', () => {
  test.each([
    [
      'en',
      'In the beginning, God created the heavens and the earth.',
      'In|the|beginning|God|created|the|heavens|and|the|earth',
    ],
    [
      'en',
      'When the long rain had stopped at last, Noah opened the little window.',
      'Noah|opened|the|little|window',
    ],
    [
      'en',
      'Noah built a great boat of wood and he filled every room of it with hay for the winter.',
      'Noah|built|a|great|boat|of|wood',
    ],
    [
      'en',
      'God made people in his own image, both man and woman.',
      'God|made|people|in|his|own|image',
    ],
    [
      'ko',
      '노아는 큰 배를 만들었고 모든 동물과 함께 그 배 안으로 천천히 들어갔다',
      '모든|동물과|함께|그|배|안으로|천천히|들어갔다',
    ],
  ])('%s takes a whole clause: %s', (code, text, tiles) => {
    expect(tilesOf(code, text)).toBe(tiles);
  });

  test.each([
    ['too short', 'Jesus wept.'],
    ['too alike', 'Holy, holy, holy, holy.'],
    [
      'one long clause',
      'Noah gave Shem and his young wife coats of warm wool for the journey.',
    ],
  ])('gives nothing for a text that is %s', (_, text) => {
    expect(tilesOf('en', text)).toBeUndefined();
  });
});

describe('fill', () => {
  const corpus = [
    'She sat in the house. He sat in the field. They sat in the boat.',
    'We walked slowly. They quickly jumped. It is very green.',
    'He was in the harlot. He was in the earth.',
  ];
  const fill = text => derive('en', text, ['fill'], corpus)[1];

  test('blanks a meaningful word, among words of its kind', () => {
    const { distractors, ...blank } = fill('And he was in the garden.');
    expect(blank).toEqual({
      before: 'And he was in the ',
      answer: 'garden',
      after: '.',
    });
    expect(['house', 'field', 'boat', 'earth']).toEqual(
      expect.arrayContaining(distractors),
    );
  });

  test('offers no synonym, unsuitable word or word of the text', () => {
    expect(fill('And he was in the ground.').distractors.sort()).toEqual([
      'boat',
      'field',
      'house',
    ]);
    expect(fill('He sat in the tent by the house.').distractors).not.toContain(
      'house',
    );
  });

  test('cuts the text short of a second use of the answer', () => {
    expect(fill('Let there be light, and there was light.')).toMatchObject({
      before: 'Let there be ',
      answer: 'light',
      after: '',
    });
  });

  test('never blanks a function word or a name of God', () => {
    expect(fill('And God was with them, as he is with us.')).toBeUndefined();
  });

  test('keeps away from the clause that the order step uses', () => {
    const text = 'He went into the dark tent. Then she was in the garden.';
    const { 1: order, 2: blank } = derive(
      'en',
      text,
      ['order', 'fill'],
      corpus,
    );
    expect(order.tiles).not.toContain(blank.answer);
  });
});
