import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shuffled } from '../../rules/random.js';
import Icon from '../ui/components/Icon';
import Touch from '../ui/components/Touch';
import Type from '../ui/components/Type';
import { layout } from '../ui/stylesheets/layout';
import { colors, radius, space } from '../ui/stylesheets/theme';
import Prompt from './Prompt';

export const marking = {
  isReady: (_content, value) => value !== undefined,
  isRight: ({ question }, value) => value === question.right,
  solution: ({ question }) => question.right,
};

const LOOKS = {
  open: { icon: 'radiobox-blank', color: colors.white },
  picked: { icon: 'radiobox-marked', color: colors.ink },
  right: { icon: 'check-circle', color: colors.right },
  wrong: { icon: 'close-circle', color: colors.wrong },
};

const Option = memo(({ text, look, isPicked, onPick }) => {
  const { t } = useTranslation();
  const { icon, color } = LOOKS[look];
  const isMarked = look === 'right' || look === 'wrong';
  return (
    <Touch
      role="radio"
      label={isMarked ? t(`lesson.option.${look}`, { text }) : text}
      aria-checked={isPicked}
      onPress={() => onPick(text)}
      style={[layout.frosted, styles.option, styles[look]]}
    >
      <Icon name={icon} color={color} />
      <Type color={color} style={layout.fill}>
        {text}
      </Type>
    </Touch>
  );
});

const ChoiceStep = ({ content, seed, value, onChange, isMarked }) => {
  const { prompt, right, wrong } = content.question;
  const options = useMemo(
    () => shuffled([right, ...wrong], seed),
    [right, wrong, seed],
  );

  const lookOf = option => {
    if (isMarked && option === right) {
      return 'right';
    }
    const picked = isMarked ? 'wrong' : 'picked';
    return option === value ? picked : 'open';
  };

  return (
    <>
      <Prompt scene={content.scene} title={prompt} roomNeeded={740} />
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {options.map(option => (
          <Option
            key={option}
            text={option}
            look={lookOf(option)}
            isPicked={option === value}
            onPick={onChange}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  options: { gap: 10 },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  picked: { backgroundColor: colors.white },
  right: { backgroundColor: colors.rightGround },
  wrong: { backgroundColor: colors.wrongGround },
});

export default ChoiceStep;
