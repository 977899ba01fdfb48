import { View } from 'react-native';

import { useMaxLabelFontScale } from '../../hooks';
import { RADIUS, createStylesHook, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/**
 * A pill-shaped button.
 *
 * @param {object} props
 * @param {boolean} [props.isSelected] Outlines the chip in the accent colour.
 * @param {string} [props.tone] A colour token with a tint, for a chip that shows a status.
 * @param {{ label: string, onPress: () => void }} [props.clearAction] Adds an × button at the end.
 */
export const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  tone,
  clearAction,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxLabelFontScale();
  const color = isSelected ? 'accent' : tone;
  const toneStyle = tone && {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[`${tone}Tint`],
  };

  const chip = (
    <Touchable aria-label={label} style={[styles.shrinkable, style]} {...touchableProps}>
      <View
        style={[
          styles.pill,
          toneStyle,
          isSelected && styles.selected,
          clearAction && styles.clearablePill,
        ]}
      >
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        {label ? (
          <Typography
            variant="captionStrong"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.shrinkable}
          >
            {label}
          </Typography>
        ) : null}
        {trailingIcon ? <Icon name={trailingIcon} size={16} color={color} /> : null}
      </View>
    </Touchable>
  );
  if (!clearAction) return chip;

  // The buttons are siblings, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.shrinkable}>
      {chip}
      <IconButton
        icon="close"
        size={16}
        color={color}
        style={styles.clearButton}
        {...clearAction}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  shrinkable: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: RADIUS.PILL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  clearablePill: { paddingEnd: 34 },
  clearButton: { position: 'absolute', top: 0, bottom: 0, end: -4 },
}));
