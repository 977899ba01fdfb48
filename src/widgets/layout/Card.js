import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADIUS, createStylesHook } from '../../theme';

/** A bordered surface. With `hasRows` it has no padding, and a line divides its children. */
export const Card = ({ hasRows = false, style, children, ...viewProps }) => {
  const styles = useStyles();

  const renderRows = () =>
    Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 ? <View style={styles.divider} /> : null}
        {row}
      </Fragment>
    ));

  return (
    <View style={[styles.card, !hasRows && styles.padded, style]} {...viewProps}>
      {hasRows ? renderRows() : children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    borderRadius: RADIUS.CARD,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: 14 },
  divider: { height: 1, backgroundColor: colors.border },
}));
