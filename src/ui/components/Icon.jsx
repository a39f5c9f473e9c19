import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { colors } from '../stylesheets/theme';

/** Decoration: whatever holds an icon says in words what it means. */
const Icon = ({ name, size = 24, color = colors.white }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
);

export default memo(Icon);
