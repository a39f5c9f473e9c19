import { StyleSheet } from 'react-native';
import Picture from '../ui/components/Picture';
import Type from '../ui/components/Type';
import Scripture from './Scripture';

const VerseStep = ({ content: { scene, heading, story, verse } }) => (
  <>
    <Picture scene={scene} label={story} style={styles.picture} />
    <Type variant="title" role="heading">
      {heading}
    </Type>
    <Type>{story}</Type>
    <Scripture verse={verse} lead={story} />
  </>
);

const styles = StyleSheet.create({
  // The picture takes what room the words leave, so they seldom need scrolling.
  picture: { flexGrow: 1, minHeight: 140, maxHeight: 330 },
});

export default VerseStep;
