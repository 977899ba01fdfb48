import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../../theme';

/** A decorative Material Design icon. `color` is the name of a colour token. */
export const Icon = ({ name, size = 22, color = 'text', style }) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
};
