import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { Icon } from './Icon';

/** An icon on a rounded square. `tone` is a colour token that has a tint; the default is neutral. */
export const IconTile = ({ name, tone, size = 40 }) => {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.surfaceAlt;

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
