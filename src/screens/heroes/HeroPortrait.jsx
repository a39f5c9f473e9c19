import Portrait from '../../ui/art/Portrait';

const FORMS = {
  locked: 'locked',
  waiting: 'locked',
  unlocked: 'plain',
  earned: 'gold',
};

const HeroPortrait = ({ hero, status, size }) => (
  <Portrait portrait={hero.portrait} form={FORMS[status]} size={size} />
);

export default HeroPortrait;
