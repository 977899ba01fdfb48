import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useIsNarrowScreen } from '../../../hooks';
import { settingsChanged } from '../../../reducers/settingsReducer';
import { selectSettings } from '../../../selectors/settingsSelectors';
import { Chip, IconButton } from '../../../widgets';
import { ReaderPowerChip } from '../../../widgets/reader';

const SettingSwitch = ({ settingName, label, onIcon, offIcon }) => {
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];
  const isNarrowScreen = useIsNarrowScreen();
  const switchProps = {
    role: 'switch',
    'aria-checked': isOn,
    label,
    icon: isOn ? onIcon : offIcon,
    onPress: () => dispatch(settingsChanged({ [settingName]: !isOn })),
  };

  return isNarrowScreen ? (
    <IconButton {...switchProps} color={isOn ? 'accent' : 'textMuted'} />
  ) : (
    <Chip {...switchProps} isSelected={isOn} />
  );
};

export const FindControls = () => {
  const { t } = useTranslation('find');
  return (
    <View style={styles.row}>
      <SettingSwitch
        settingName="isFindSoundOn"
        label={t('sound')}
        onIcon="volume-high"
        offIcon="volume-off"
      />
      <SettingSwitch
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
