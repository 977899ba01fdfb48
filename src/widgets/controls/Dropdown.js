import { useDisclosure, useMaxLabelFontScale } from '../../hooks';
import { RADIUS, createStylesHook } from '../../theme';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { OptionSheet } from '../sheets/OptionSheet';
import { Touchable } from './Touchable';

/**
 * Shows the selected option, and opens an `OptionSheet` titled `label` to choose another.
 * Its accessible name is "label: selected option".
 */
export const Dropdown = ({
  label,
  options,
  value,
  onChange,
  placeholder,
  isInvalid = false,
  style,
}) => {
  const styles = useStyles();
  const maxFontScale = useMaxLabelFontScale();
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={sheet.open}
        style={[styles.box, isInvalid && styles.invalid, style]}
      >
        <Typography
          color={selectedOption && value !== null ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.text}
        >
          {text}
        </Typography>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.CONTROL,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.missing, boxShadow: `0 0 0 1px ${colors.missing}` },
  text: { flexGrow: 1, flexShrink: 1 },
}));
