import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Scripture from '../../games/Scripture';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';

/** Shows a question's card again, at no cost. */
const VerseButton = ({ content: { heading, story, verse } }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        tone="quiet"
        icon="book-open-variant"
        label={t('lesson.seeVerse')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={heading} onClose={() => setOpen(false)}>
          <Type>{story}</Type>
          <Scripture verse={verse} lead={story} />
        </Sheet>
      )}
    </>
  );
};

export default memo(VerseButton);
