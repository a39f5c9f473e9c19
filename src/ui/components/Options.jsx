import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, radius, space } from '../stylesheets/theme';
import Icon from './Icon';
import Touch from './Touch';
import Type from './Type';

const markOf = (option, isPicked) => {
  if (option.disabled) {
    return 'cancel';
  }
  return isPicked ? 'radiobox-marked' : 'radiobox-blank';
};

/** Pick one of `{value, title, subtitle, language, disabled}`. */
const Options = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.list}>
    {options.map(option => {
      const isPicked = option.value === value;
      const color = isPicked ? colors.ink : colors.white;
      const mark = markOf(option, isPicked);
      return (
        <Touch
          key={option.value}
          role="radio"
          label={[option.title, option.subtitle].filter(Boolean).join('\n')}
          aria-checked={isPicked}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={[
            layout.frosted,
            styles.option,
            isPicked && styles.picked,
            option.disabled && styles.disabled,
          ]}
        >
          <Icon name={mark} color={color} />
          <View style={layout.fill}>
            <Type variant="strong" color={color} language={option.language}>
              {option.title}
            </Type>
            {option.subtitle ? (
              <Type variant="small" color={color}>
                {option.subtitle}
              </Type>
            ) : null}
          </View>
        </Touch>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  picked: { backgroundColor: colors.white },
  disabled: { opacity: 0.65 },
});

export default Options;
