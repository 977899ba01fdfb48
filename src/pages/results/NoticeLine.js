import { StyleSheet, View } from 'react-native';

import { Icon, Touchable, Typography } from '../../widgets';

/** One notice under the verdict. With `onPress` it is a button that ends in `actionIcon`. */
export const NoticeLine = ({ icon, color, text, actionIcon = 'chevron-right', onPress }) => {
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <Typography variant="captionStrong" color={color} style={styles.text}>
        {text}
      </Typography>
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;

  return (
    <Touchable aria-label={text} onPress={onPress} style={styles.line}>
      {content}
      <Icon name={actionIcon} size={18} color="textMuted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
