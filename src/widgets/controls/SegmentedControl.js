import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, createStylesHook } from '../../theme';
import { Typography } from '../display/Typography';
import { Touchable } from './Touchable';

// Four segments with headers share a narrow screen, where larger labels break in mid-word.
const MAX_SUBLABEL_SCALE = 1.05;

/**
 * A bar of tabs, of which one is selected.
 *
 * @param {object} props
 * @param {{ value: unknown, label: string, header?: React.ReactNode, accessibilityLabel?: string }[]} props.options
 *   `header` is shown above the label.
 */
export const SegmentedControl = ({ options, value, onChange, label }) => {
  const { i18n } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              i18n.language === 'my' && styles.descenderGap,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.header}
            <Typography
              variant="label"
              size={option.header ? 12 : 14}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={option.header ? MAX_SUBLABEL_SCALE : MAX_FONT_SCALE}
              align="center"
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.surfaceAlt,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.CARD - 3,
    borderWidth: 1,
    borderColor: colors.surfaceAlt,
  },
  // Myanmar digits in a header descend into the marks above the label's letters.
  descenderGap: { gap: 4 },
  selectedSegment: { borderColor: colors.border, backgroundColor: colors.surfaceRaised },
}));
