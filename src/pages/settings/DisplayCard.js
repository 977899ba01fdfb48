import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGE_OPTIONS } from '../../localization';
import { settingsChanged } from '../../reducers/settingsReducer';
import { selectLanguage, selectSettings } from '../../selectors/settingsSelectors';
import { Card, FormField, SegmentedControl } from '../../widgets';

const THEME_SETTINGS = ['system', 'light', 'dark'];

export const DisplayCard = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const currentLanguage = useSelector(selectLanguage);

  return (
    <Card style={styles.card}>
      <FormField label={t('theme.title')}>
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_SETTINGS.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={settings.theme}
          onChange={theme => dispatch(settingsChanged({ theme }))}
        />
      </FormField>
      <FormField label={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={currentLanguage}
          onChange={language => dispatch(settingsChanged({ language }))}
        />
      </FormField>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
});
