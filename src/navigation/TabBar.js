import { View } from 'react-native';

import { useMaxLabelFontScale } from '../hooks';
import { createStylesHook } from '../theme';
import { Icon, Touchable, Typography } from '../widgets';

const MAX_LABEL_FONT_SCALE = 1.15;

/** Replaces React Navigation's bar, whose fixed height clips Myanmar labels. */
export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();
  const maxFontScale = Math.min(useMaxLabelFontScale(), MAX_LABEL_FONT_SCALE);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon, selectedIcon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            <Typography
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {title}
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
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A tab's width follows its label, because equal quarters would clip the Myanmar ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingTop: 9,
    paddingBottom: 7,
    gap: 1,
  },
}));
