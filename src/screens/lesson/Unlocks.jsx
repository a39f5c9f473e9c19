import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCard } from '../../hooks/useContent';
import { useServices } from '../../hooks/useServices';
import Portrait from '../../ui/art/Portrait';
import Card from '../../ui/components/Card';
import Emblem from '../../ui/components/Emblem';
import Medal from '../../ui/components/Medal';
import Picture from '../../ui/components/Picture';
import RowCard from '../../ui/components/RowCard';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, TOUCH } from '../../ui/stylesheets/theme';
import { useBadgeWords } from '../badges/useBadgeWords';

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
  const { artworks } = useCatalog().lesson(lessonId);
  if (artworks.length === 0) {
    return null;
  }
  return (
    <Card>
      <Type variant="smallStrong" color={colors.goldPale}>
        {t('finish.artworks')}
      </Type>
      <View style={layout.row}>
        {artworks.map(card => (
          <Thumbnail key={card.sceneId} card={card} />
        ))}
      </View>
    </Card>
  );
};

const Hero = ({ heroId, isWaiting }) => {
  const { t } = useTranslation();
  const { portrait } = useCatalog().hero(heroId);
  return (
    <RowCard
      leading={
        <Portrait
          portrait={portrait}
          size={TOUCH}
          form={isWaiting ? 'plain' : 'gold'}
        />
      }
      title={t(`heroes.${heroId}.name`)}
      subtitle={t(isWaiting ? 'finish.waitingHero' : 'finish.hero')}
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

const Badge = ({ badgeId }) => {
  const { t } = useTranslation();
  const badge = useCatalog().badge(badgeId);
  const { name, goal } = useBadgeWords()(badge);
  return (
    <RowCard
      leading={<Medal badge={badge} isEarned size={TOUCH} />}
      title={t('badges.new', { name })}
      subtitle={goal}
    />
  );
};

const UNLOCKS = {
  hero: Hero,
  artwork: Artwork,
  firstFinish: LessonArtworks,
  level: Level,
  badge: Badge,
};

/** What a run unlocked, the rarest first. Its other rewards show elsewhere. */
const Unlocks = ({ rewards }) =>
  Object.entries(UNLOCKS).flatMap(([type, Shown]) =>
    rewards
      .filter(reward => reward.type === type)
      .map((reward, index) => <Shown key={`${type}${index}`} {...reward} />),
  );

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.sm },
});

export default Unlocks;
