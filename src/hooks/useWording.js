import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRef } from '../../rules/books.js';

// English readers know their Bibles by initials; others by name.
const citedName = ({ id, name, language }) => (language === 'en' ? id : name);

/** `t`, with the numbers, dates, references and errors of the language shown. */
export const useWording = () => {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;

  return useMemo(() => {
    // "Psalms" is the book, and "Psalm 23" is one of them.
    const cited = book =>
      book === 'PSA' ? t('references.psalm') : t(`books.${book}`);

    const chapter = place =>
      t(
        place.book === 'PSA' ? 'references.psalmChapter' : 'references.chapter',
        { book: cited(place.book), chapter: place.chapter },
      );

    const verse = place =>
      t(place.lastVerse ? 'references.verses' : 'references.verse', {
        book: cited(place.book),
        chapter: place.chapter,
        verse: place.verse,
        lastVerse: place.lastVerse,
      });

    return {
      t,
      number: value => t('common.number', { value }),

      /** A `YYYY-MM-DD`, with the options of Intl.DateTimeFormat. */
      date: (date, options) =>
        new Date(date).toLocaleDateString(locale, {
          ...options,
          timeZone: 'UTC',
        }),

      /** The local date of a moment, in full. */
      day: time =>
        new Date(time).toLocaleDateString(locale, {
          year: 'numeric',
          month: 'long',
          day: 'numeric',
        }),

      chapter,

      verse,

      /** A verse's reference with its edition, alone or in the sentence of `key`. */
      source: (place, key = 'references.source') =>
        t(key, {
          reference: verse(place),
          edition: citedName(place.edition),
        }),

      passage: ({ from, to }) => {
        const [first, last] = [from, to].map(parseRef);
        return first.chapter === last.chapter
          ? chapter(first)
          : t('references.chapters', {
              book: t(`books.${first.book}`),
              chapter: first.chapter,
              lastChapter: last.chapter,
            });
      },

      /** A refusal or a failure by its code; a newer server's comes worded. */
      error: ({ code, message }) =>
        code
          ? t([`refusals.${code}`, `errors.${code}`], { defaultValue: message })
          : t('errors.unexpected'),
    };
  }, [t, locale]);
};
