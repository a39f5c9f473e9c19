import { useWording } from '../hooks/useWording';

/** Says whose wording an order or fill step asks for: the verse's or the story's. */
export const useSourceNote = ({ verse, exerciseEdition }) => {
  const wording = useWording();
  return exerciseEdition
    ? wording.t('lesson.asTheVerse', {
        reference: wording.verse(verse),
        edition: exerciseEdition.id,
      })
    : wording.t('lesson.asTheStory');
};
