import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen, useIsShortScreen } from '../../hooks';
import { RADIUS, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const IconCircle = ({ icon, tone }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, styles.outerCircle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.circle, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
    </View>
  );
};

/**
 * Fills the free space with an `icon` or `illustration`, an explanation, and buttons as children.
 *
 * @param {object} props
 * @param {boolean} [props.isCompact] For little free space: no picture, and smaller text.
 */
export const EmptyState = ({
  icon,
  tone = 'accent',
  illustration,
  title,
  message,
  isCompact = false,
  children,
}) => {
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();

  return (
    <View
      style={[
        styles.container,
        isNarrowScreen && styles.narrowContainer,
        isCompact && styles.compactContainer,
      ]}
    >
      {isCompact || isShortScreen ? null : (illustration ?? <IconCircle icon={icon} tone={tone} />)}
      <Typography
        role="heading"
        aria-level={2}
        variant={isCompact ? 'heading' : 'headline'}
        align="center"
      >
        {title}
      </Typography>
      {message ? (
        <Typography
          variant={isCompact ? 'caption' : 'body'}
          color="textMuted"
          align="center"
          style={styles.message}
        >
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  narrowContainer: { paddingHorizontal: 0, paddingVertical: 12 },
  compactContainer: { gap: 2, paddingVertical: 0 },
  circle: { padding: 16, borderRadius: RADIUS.PILL },
  outerCircle: { padding: 20, marginBottom: 8 },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
