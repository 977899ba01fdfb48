import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen, useMaxLabelFontScale } from '../../hooks';
import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 100;

/** On a narrow screen, "Search" replaces `placeholder`. */
export const SearchField = ({ value, onChangeText, placeholder, style }) => {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const maxFontScale = useMaxLabelFontScale();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="textMuted"
      label={t('actions.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={t('actions.search')}
      placeholder={placeholder && !isNarrowScreen ? placeholder : t('actions.search')}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={maxFontScale}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="textMuted" style={styles.icon} />}
      trailing={value ? clearButton : null}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  icon: { marginStart: 12, marginEnd: -4 },
});
