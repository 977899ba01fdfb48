import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinParts } from '../../../domain/text';
import { useIsNarrowScreen } from '../../../hooks';
import { Card, IconTile, ItemSummary } from '../../../widgets';

/** The item that a search is for. `children` are its hints. */
export const TargetCard = ({ item, icon, tone, children }) => {
  const { t } = useTranslation('find');
  const isNarrowScreen = useIsNarrowScreen();
  const details = [item.location && t('expectedAt', { location: item.location }), item.group];

  return (
    <Card style={styles.target}>
      {isNarrowScreen ? null : <IconTile name={icon} tone={tone} />}
      <ItemSummary item={item} detail={joinParts(details)}>
        {children}
      </ItemSummary>
    </Card>
  );
};

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
