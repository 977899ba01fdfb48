import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { canCountByLocation } from '../../domain/locationProgress';
import { byLocationChanged } from '../../reducers/listSettingsReducer';
import { selectIsByLocation } from '../../selectors/settingsSelectors';
import { Card, ListRow, Toggle } from '../../widgets';

/** Shown while a check of `filteredItems` has locations to go through. */
export const ByLocationSwitch = ({ listId, filter, filteredItems }) => {
  const { t } = useTranslation('locations');
  const dispatch = useDispatch();
  const isOn = useSelector(state => selectIsByLocation(state, listId));
  const isAvailable = useMemo(
    () => canCountByLocation(filteredItems, filter),
    [filteredItems, filter]
  );
  if (!isAvailable) return null;

  return (
    <Card hasRows>
      <ListRow
        title={t('switch.title')}
        subtitle={t('switch.hint')}
        style={styles.row}
        trailing={
          <Toggle
            label={t('switch.title')}
            isOn={isOn}
            onChange={isByLocation => dispatch(byLocationChanged({ listId, isByLocation }))}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
