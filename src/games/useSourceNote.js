import { useWording } from '../hooks/useWording';

/** Says whose wording an order or fill step asks for: the verse's or the story's. */
export const useSourceNote = ({ verse, exerciseEdition }) => {
  const { t, source } = useWording();
  return exerciseEdition
    ? source(verse, 'lesson.asTheVerse')
    : t('lesson.asTheStory');
};
