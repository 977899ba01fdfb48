import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { ItemSummary } from './ItemSummary';

// Used until the actions are measured.
const ESTIMATED_ACTION_WIDTH = 128;

/**
 * A table row with an `ItemSummary`, whose buttons sit beside its last lines. They lie over the row
 * and not in it, because a screen reader cannot reach a button inside another.
 */
export const ItemActionRow = ({ actions, onPress, onLongPress, testID, ...summaryProps }) => {
  const [actionWidth, setActionWidth] = useState(ESTIMATED_ACTION_WIDTH);
  const summary = <ItemSummary {...summaryProps} actionWidth={actions ? actionWidth : 0} />;

  return (
    <View testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.content}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.content}>{summary}</View>
      )}
      {actions ? (
        <View
          onLayout={event => setActionWidth(event.nativeEvent.layout.width)}
          style={styles.actions}
        >
          {actions}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 10 },
  actions: { position: 'absolute', end: 14, bottom: 4, flexDirection: 'row' },
});
