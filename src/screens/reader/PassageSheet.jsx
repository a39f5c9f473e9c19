import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBookOpen } from '../../../rules/premium.js';
import { useSummary } from '../../hooks/useLearner';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import BookGrid from './BookGrid';
import ChapterGrid from './ChapterGrid';

/** Pick a book, then one of its chapters. */
const PassageSheet = ({ shown, onOpen, onClose }) => {
  const { t } = useTranslation();
  const isPremium = useSummary('isPremium');
  const [book, setBook] = useState(null);
  const isOpen = candidate => isBookOpen(candidate, isPremium);

  const open = place => {
    onClose();
    onOpen(place);
  };

  return (
    <Sheet
      title={book ? t(`books.${book}`) : t('reader.books')}
      onClose={onClose}
      footer={
        book && (
          <Button
            tone="quiet"
            icon="arrow-left"
            label={t('reader.allBooks')}
            onPress={() => setBook(null)}
          />
        )
      }
    >
      {book ? (
        <ChapterGrid
          book={book}
          current={book === shown.book && shown.chapter}
          onPick={chapter => open({ book, chapter })}
        />
      ) : (
        <BookGrid
          current={shown.book}
          isOpen={isOpen}
          onPick={picked =>
            isOpen(picked) ? setBook(picked) : open({ book: picked })
          }
        />
      )}
    </Sheet>
  );
};

export default PassageSheet;
