import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

/**
 * A row of a card. With `onPress` it is a button, and `trailing` defaults to a chevron.
 * `children` go under the subtitle. Set `subtitleLineCount` for a subtitle of unbounded length.
 */
export const ListRow = ({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
  style,
  children,
  ...containerProps
}) => {
  const titleLineCount = useIsNarrowScreen() ? 3 : 2;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Typography>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...containerProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
