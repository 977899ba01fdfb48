import { Text } from 'react-native';

import { FONT, useTheme } from '../../theme';

/** An emphasized run inside `Typography`, whose size and line height it inherits. */
export const Span = ({ fontFamily = FONT.SEMIBOLD, color = 'text', children }) => {
  const { colors } = useTheme();
  return <Text style={{ fontFamily, color: colors[color] }}>{children}</Text>;
};
