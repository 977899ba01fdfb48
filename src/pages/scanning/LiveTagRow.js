import { StyleSheet, View } from 'react-native';

import { ROW_LAYOUT } from '../../theme';
import { FindItemButton, ItemSummary } from '../../widgets';
import { ShortfallHint, UserMarks } from '../../widgets/results';

export const LiveTagRow = ({ item, onFind }) => (
  <View style={styles.row}>
    <ItemSummary item={item} detail={[item.group, item.location].filter(Boolean).join(' · ')}>
      <ShortfallHint row={item} />
      <UserMarks row={item} />
    </ItemSummary>
    {onFind ? <FindItemButton onPress={onFind} /> : null}
  </View>
);

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 10 },
});
