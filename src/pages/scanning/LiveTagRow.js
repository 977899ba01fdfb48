import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks';
import { Button, ItemSummary } from '../../widgets';

export const LiveTagRow = ({ item, onFind }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      <ItemSummary item={item} detail={[item.group, item.location].filter(Boolean).join(' · ')} />
      {onFind ? (
        <Button
          isCompact
          variant="tonal"
          icon={isNarrow ? null : 'radar'}
          label={t('actions.findItem')}
          onPress={onFind}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
