import { StyleSheet } from 'react-native';
import { colors, COLUMN_WIDTH, radius, space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  middle: { alignItems: 'center', justifyContent: 'center' },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  frosted: {
    backgroundColor: colors.frost,
    borderColor: colors.frostEdge,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
});
