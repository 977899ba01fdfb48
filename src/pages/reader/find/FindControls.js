import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks';
import { PAGE_MARGIN } from '../../../theme';
import { FeedbackSwitch, ReaderPowerChip } from '../../../widgets/reader';

export const FindControls = ({ power }) => {
  const { t } = useTranslation('find');
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={styles.row}>
      <FeedbackSwitch
        settingName="isFindSoundOn"
        label={t('sound')}
        onIcon="volume-high"
        offIcon="volume-off"
        isIconOnly={isNarrowScreen}
      />
      <FeedbackSwitch
        settingName="isFindVibrationOn"
        label={t('vibrate')}
        onIcon="vibrate"
        offIcon="vibrate-off"
        isIconOnly={isNarrowScreen}
      />
      <ReaderPowerChip power={power} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 4,
  },
});
