import { chineseSplitter, japaneseSplitter, splitSpaced } from './splitters.js';

// What differs between scripts. Given a language's word lists, each gives:
//   split(text)   the words
//   base(word)    the word as the word lists spell it
//   root(word)    equal for words too alike to appear in one exercise
//   form(word)    equal for words that are inflected alike
//   isPlain(word) whether its spelling suits a blank or a word bank
//   marksNoun(word, previous) whether an article or a particle marks it as one

const longest = (affixes, fits) =>
  affixes.filter(fits).sort((a, b) => b.length - a.length)[0] ?? '';

const endingOf = (word, endings) =>
  longest(endings, ending => word !== ending && word.endsWith(ending));

const withoutEnding = (word, endings) =>
  word.slice(0, word.length - endingOf(word, endings).length);

const ELISION = /^(?:\p{L}|qu|\p{L}*ll|un)’(?=\p{L}{3}|\p{L}+$)/u;

export const isCapitalised = word => /^\p{Lu}/u.test(word);

const alphabetic = (
  { endings, beginnings, determiners },
  { capitalNouns } = {},
) => {
  const lower = word => word.toLowerCase().replaceAll("'", '’');
  const base = word => lower(word).replace(ELISION, '');
  return {
    hasArticles: true,
    split: splitSpaced,
    base,
    root: word =>
      base(word).normalize('NFD').replace(/\p{M}/gu, '').slice(0, 4),
    form: word =>
      isCapitalised(word)
        ? 'noun'
        : [
            lower(word).match(ELISION)?.[0],
            longest(beginnings, beginning => word.startsWith(beginning)),
            endingOf(word, endings),
          ].join('/'),
    marksNoun: (_, previous) => determiners.includes(lower(previous)),
    isPlain: word =>
      base(word).length > 2 &&
      (capitalNouns ? /^\p{L}\p{Ll}+$/u : /^[\p{Ll}'’-]+$/u).test(word),
  };
};

const korean = ({ endings }) => ({
  split: splitSpaced,
  base: word => withoutEnding(word, endings),
  root: word => withoutEnding(word, endings).slice(0, 2),
  form: word => endingOf(word, endings) || word.slice(-2),
  marksNoun: word => endingOf(word, endings) !== '',
  isPlain: word => /^\p{sc=Hangul}{2,}$/u.test(word),
});

const KANA_TAIL = /\p{sc=Hiragana}*$/u;

const japanese = lists => ({
  split: japaneseSplitter(lists),
  base: word => word.replace(KANA_TAIL, '') || word,
  root: word => word.match(/\p{sc=Han}/u)?.[0] ?? word,
  form: word => word.match(KANA_TAIL)[0].slice(-2),
  marksNoun: word => lists.endings.includes(word.match(KANA_TAIL)[0]),
  isPlain: word =>
    /^\p{sc=Han}{1,3}(?:[きりみべ]\p{sc=Han})?\p{sc=Hiragana}{1,5}$/u.test(
      word,
    ),
});

const chinese = lists => {
  const base = word => withoutEnding(word, lists.endings);
  return {
    split: chineseSplitter(lists),
    base,
    root: word => word[0],
    form: word => word.length + endingOf(word, lists.endings),
    marksNoun: (word, previous) =>
      word.length > 1 && lists.determiners.includes(previous.at(-1)),
    isPlain: word =>
      /^\p{sc=Han}+$/u.test(word) &&
      ![...base(word)].some(part => lists.functionWords.includes(part)),
  };
};

const SYSTEMS = {
  de: lists => alphabetic(lists, { capitalNouns: true }),
  ja: japanese,
  ko: korean,
  zh: chinese,
};

export const writingSystem = (language, lists) =>
  (SYSTEMS[language] ?? alphabetic)(lists);
