import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { ignoreDoubleTap } from './ignoreDoubleTap';

const REPEATABLE_ROLES = ['checkbox', 'switch', 'tab'];

/**
 * The base of every control: a thumb-sized target with pressed and disabled states, on which a
 * double tap counts once.
 *
 * @param {object} props
 * @param {boolean} [props.isRepeatable] Counts every tap, as a toggle or a stepper must.
 */
export const Touchable = ({
  role = 'button',
  isDisabled = false,
  isRepeatable = REPEATABLE_ROLES.includes(role),
  onPress,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    onPress={ignoreDoubleTap(onPress, { isRepeatable })}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
