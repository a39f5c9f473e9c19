import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCard } from '../../hooks/useContent';
import { useServices } from '../../hooks/useServices';
import Portrait from '../../ui/art/Portrait';
import Card from '../../ui/components/Card';
import Emblem from '../../ui/components/Emblem';
import Picture from '../../ui/components/Picture';
import RowCard from '../../ui/components/RowCard';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, TOUCH } from '../../ui/stylesheets/theme';

const useCatalog = () => useServices().library.catalog;

const Artwork = ({ artworkId }) => {
  const { t } = useTranslation();
  const card = useCard(useCatalog().card(artworkId));
  return (
    <Card>
      <Type variant="smallStrong" color={colors.goldPale}>
        {t('finish.artwork')}
      </Type>
      <Picture scene={card?.scene} style={styles.picture} />
      <View>
        <Type variant="strong">{card?.heading}</Type>
        <Type>{card?.story}</Type>
      </View>
    </Card>
  );
};

const Thumbnail = ({ card }) => {
  const content = useCard(card);
  return (
    <Picture
      scene={content?.scene}
      label={content?.heading}
      style={[layout.fill, styles.picture]}
    />
  );
};

const LessonArtworks = ({ lessonId }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Type variant="smallStrong" color={colors.goldPale}>
        {t('finish.artworks')}
      </Type>
      <View style={layout.row}>
        {useCatalog()
          .lesson(lessonId)
          .cards.map(card => (
            <Thumbnail key={card.sceneId} card={card} />
          ))}
      </View>
    </Card>
  );
};

const Hero = ({ heroId }) => {
  const { t } = useTranslation();
  const { portrait } = useCatalog().hero(heroId);
  return (
    <RowCard
      leading={<Portrait portrait={portrait} size={TOUCH} form="gold" />}
      title={t(`heroes.${heroId}.name`)}
      subtitle={t('finish.hero')}
    />
  );
};

const Level = ({ level }) => {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={<Emblem icon="star" color={colors.amber} />}
      title={t('today.level', { level })}
      subtitle={t('finish.level')}
    />
  );
};

const UNLOCKS = {
  artwork: Artwork,
  firstFinish: LessonArtworks,
  hero: Hero,
  level: Level,
};

/** What a finished run unlocked. Other rewards show elsewhere. */
const Unlock = ({ reward }) => {
  const Shown = UNLOCKS[reward.type];
  return Shown ? <Shown {...reward} /> : null;
};

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.sm },
});

export default Unlock;
