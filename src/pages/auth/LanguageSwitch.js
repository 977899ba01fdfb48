import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGE_OPTIONS } from '../../localization';
import { settingsChanged } from '../../reducers/settingsReducer';
import { selectLanguage } from '../../selectors/settingsSelectors';
import { Chip } from '../../widgets';

/** Offers the other language by its own name, for a user who cannot read the current one. */
export const LanguageSwitch = () => {
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const { value, label } = LANGUAGE_OPTIONS.find(option => option.value !== language);

  return (
    <Chip icon="web" label={label} onPress={() => dispatch(settingsChanged({ language: value }))} />
  );
};
