import { useDispatch, useSelector } from 'react-redux';

import { settingsChanged } from '../../reducers/settingsReducer';
import { selectSettings } from '../../selectors/settingsSelectors';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';

/** Toggles the sound or vibration setting `settingName`. */
export const FeedbackSwitch = ({ settingName, label, onIcon, offIcon, isIconOnly = false }) => {
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];
  const switchProps = {
    role: 'switch',
    'aria-checked': isOn,
    label,
    icon: isOn ? onIcon : offIcon,
    onPress: () => dispatch(settingsChanged({ [settingName]: !isOn })),
  };

  return isIconOnly ? (
    <IconButton {...switchProps} color={isOn ? 'accent' : 'textMuted'} />
  ) : (
    <Chip {...switchProps} isSelected={isOn} />
  );
};
