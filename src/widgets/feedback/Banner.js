import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const DEFAULT_ICONS = {
  warning: 'alert',
  missing: 'alert-circle',
  matched: 'check-circle',
  extra: 'information',
  accent: 'information',
};

/**
 * A tinted notice inside a page.
 *
 * @param {object} props
 * @param {keyof DEFAULT_ICONS} [props.tone]
 * @param {{ label: string, onPress: () => void, isLoading?: boolean }} [props.action]
 */
export const Banner = ({
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  style,
  ...viewProps
}) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]} {...viewProps}>
      <View style={[styles.notice, title && message && styles.fullWidthNotice]}>
        <Icon name={icon} size={20} color={tone} />
        <View style={styles.text}>
          {title ? (
            <Typography variant="bodyStrong" color={tone}>
              {title}
            </Typography>
          ) : null}
          {message ? (
            <Typography variant="caption" color={title ? 'text' : tone}>
              {message}
            </Typography>
          ) : null}
        </View>
      </View>
      {action ? <Button isCompact variant="secondary" {...action} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  // The action wraps onto its own line when the text would otherwise be too narrow.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.CARD,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 200,
    gap: 10,
    paddingVertical: 8,
  },
  fullWidthNotice: { flexBasis: '100%' },
  text: { flex: 1 },
});
