import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { settingsChanged } from '../../../reducers/settingsReducer';
import { selectSettings } from '../../../selectors/settingsSelectors';
import { Chip } from '../../../widgets';
import { ReaderPowerChip } from '../../../widgets/reader';

const SettingChip = ({ settingName, label, onIcon, offIcon }) => {
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      label={label}
      icon={isOn ? onIcon : offIcon}
      isSelected={isOn}
      onPress={() => dispatch(settingsChanged({ [settingName]: !isOn }))}
    />
  );
};

export const FindControls = () => {
  const { t } = useTranslation('find');
  return (
    <View style={styles.row}>
      <SettingChip
        settingName="isFindSoundOn"
        label={t('sound')}
        onIcon="volume-high"
        offIcon="volume-off"
      />
      <SettingChip
        settingName="isFindVibrationOn"
        label={t('vibrate')}
        onIcon="vibrate"
        offIcon="vibrate-off"
      />
      <ReaderPowerChip />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginVertical: -6,
  },
});
