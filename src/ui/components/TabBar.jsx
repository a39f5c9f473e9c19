import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../stylesheets/layout';
import { colors, radius, space } from '../stylesheets/theme';
import Blur from './Blur';
import Glide from './Glide';
import Icon from './Icon';
import Touch from './Touch';
import Type from './Type';

const HEIGHT = 64;

const useLift = () => Math.max(useSafeAreaInsets().bottom, space.md);

/** How much of a screen's foot the bar covers. */
export const useTabBarCover = () => HEIGHT + useLift();

/** The floating pill of tabs, each `{name, label, icon}`. */
const TabBar = ({ tabs, index, onSelect }) => (
  <View style={[layout.column, styles.holder, { bottom: useLift() }]}>
    <View style={styles.pill}>
      <Blur />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <View role="tablist" style={styles.tabs}>
        <Glide
          share={index}
          style={[styles.marker, { width: `${100 / tabs.length}%` }]}
        />
        {tabs.map(({ name, label, icon }, place) => (
          <Touch
            key={name}
            role="tab"
            label={label}
            aria-selected={place === index}
            onPress={() => onSelect(name)}
            style={[layout.fill, layout.middle]}
          >
            <Icon name={icon} size={22} />
            <Type
              variant={place === index ? 'smallStrong' : 'small'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </Type>
          </Touch>
        ))}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  holder: { position: 'absolute' },
  pill: {
    height: HEIGHT,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.frostEdge,
    overflow: 'hidden',
  },
  tint: { backgroundColor: colors.bar },
  tabs: { flex: 1, flexDirection: 'row' },
  marker: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.frostEdge,
  },
  label: { fontSize: 12 },
});

export default TabBar;
