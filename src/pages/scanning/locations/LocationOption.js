import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isStepDone } from '../../../domain/locationProgress';
import { createStylesHook, PAGE_MARGIN } from '../../../theme';
import { CATEGORY_ICONS, Icon, IconButton, RadioRow } from '../../../widgets';

const getIconProps = step => {
  if (!step.isCounted) return { name: 'circle-outline', color: 'textMuted' };
  const category = isStepDone(step) ? 'matched' : 'missing';
  return { name: CATEGORY_ICONS[category], color: category };
};

/** One location in the picker, with its progress and, once it is counted, a button to clear it. */
export const LocationOption = ({ name, step, isSelected, onSelect, onClear }) => {
  const { t } = useTranslation('locations');
  const styles = useStyles();
  const { foundCount: found, expectedCount: expected, isCounted } = step;
  const progress = isCounted
    ? t('scanning:foundOfExpected', { found, expected })
    : t('picker.notCounted', { expected });

  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <RadioRow
        aria-label={`${name}, ${progress}`}
        leading={<Icon {...getIconProps(step)} />}
        title={name}
        subtitle={progress}
        trailing={null}
        isSelected={isSelected}
        onPress={onSelect}
        style={styles.row}
      />
      {isCounted ? (
        <IconButton
          icon="restart"
          color="accent"
          label={t('clear.open', { name })}
          onPress={onClear}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  option: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentTint },
  row: { flex: 1, paddingHorizontal: PAGE_MARGIN },
  clearButton: { marginEnd: 4 },
}));
