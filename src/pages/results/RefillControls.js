import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useErrorToast,
  useFormatters,
  useIsNarrowScreen,
  useListName,
  useServices,
} from '../../hooks';
import { Button, Dropdown } from '../../widgets';
import { formatLocationCounts } from './formatLocationCounts';

// A longer text does not fit in one chat message.
const MAX_SHARED_PRODUCT_COUNT = 500;

/** Chooses the location to refill, and shares its `products` as plain text. */
export const RefillControls = ({ session, view, products, onChangeView }) => {
  const { t } = useTranslation('results');
  const formatters = useFormatters();
  const { share } = useServices();
  const isNarrowScreen = useIsNarrowScreen();
  const listName = useListName(session);
  const showError = useErrorToast();
  const { formatDate, formatFilterValue, formatTime } = formatters;
  const options = session.countedLocations.map(value => ({
    value,
    label: t('refill.option', { location: formatFilterValue(value) }),
  }));

  const formatProduct = ({ stockCode, name, locationCounts }) => {
    const title = [stockCode, name].filter(Boolean).join(' ');
    return `${title} (${formatLocationCounts(locationCounts, formatters)})`;
  };

  const shareProducts = () => {
    const omittedCount = products.length - MAX_SHARED_PRODUCT_COUNT;
    const lines = [
      t('refill.title', { location: formatFilterValue(view.refillLocation) }),
      `${listName} · ${formatDate(session.finishedAt)} ${formatTime(session.finishedAt)}`,
      ...products.slice(0, MAX_SHARED_PRODUCT_COUNT).map(formatProduct),
      omittedCount > 0 && t('lists:update.more', { hiddenCount: omittedCount }),
    ];
    share.shareText(lines.filter(Boolean).join('\n')).catch(showError);
  };

  return (
    <View style={styles.controls}>
      <Dropdown
        label={t('refill.location')}
        options={options}
        value={view.refillLocation}
        onChange={refillLocation => onChangeView({ refillLocation })}
        style={styles.dropdown}
      />
      <Button
        isCompact
        variant="tonal"
        icon={isNarrowScreen ? null : 'share-variant'}
        label={t('refill.share')}
        isDisabled={products.length === 0}
        onPress={shareProducts}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 8, marginTop: -4 },
  dropdown: { flex: 1 },
});
