import { useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { pageAt } from '../../utils/chapters';
import { useBook } from './useBook';

/** The edition that shows a visit, and its page once the book has loaded. */
export const useChapter = visit => {
  const { library } = useServices();
  const { value: text, ...loading } = useBook(visit.book);
  return {
    edition: library.editionFor(visit.translation, visit.book),
    page: useMemo(() => text && pageAt(text, visit), [text, visit]),
    ...loading,
  };
};
