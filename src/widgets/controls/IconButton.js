import { StyleSheet } from 'react-native';

import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. */
export const IconButton = ({ icon, label, color, size = 24, style, ...touchableProps }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
