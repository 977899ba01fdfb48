import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { RADIUS, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

/** Fills the free space with an `icon` or `illustration`, an explanation, and buttons as children. */
export const EmptyState = ({ icon, tone = 'accent', illustration, title, message, children }) => {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={[styles.container, isNarrowScreen && styles.narrowContainer]}>
      {illustration ?? (
        <View
          style={[styles.circle, styles.outerCircle, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <View style={[styles.circle, { backgroundColor: colors.surface }]}>
            <Icon name={icon} size={36} color={tone} />
          </View>
        </View>
      )}
      <Typography role="heading" aria-level={2} variant="headline" align="center">
        {title}
      </Typography>
      {message ? (
        <Typography color="textMuted" align="center" style={styles.message}>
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
  circle: { padding: 16, borderRadius: RADIUS.PILL },
  outerCircle: { padding: 20, marginBottom: 8 },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
