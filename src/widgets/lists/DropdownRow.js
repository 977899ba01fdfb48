import { StyleSheet, View } from 'react-native';

import { useMaxLabelFontScale } from '../../hooks';
import { ROW_LAYOUT } from '../../theme';
import { Dropdown } from '../controls/Dropdown';
import { Typography } from '../display/Typography';

/** A card row with a label and `hint` at the start, and a `Dropdown` at the end. */
export const DropdownRow = ({ label, hint, isInvalid = false, ...dropdownProps }) => {
  const maxFontScale = useMaxLabelFontScale();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
          {label}
        </Typography>
        <Typography
          variant="caption"
          color={isInvalid ? 'missing' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {hint}
        </Typography>
      </View>
      <View style={styles.control}>
        <Dropdown label={label} isInvalid={isInvalid} {...dropdownProps} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 6 },
  text: { flex: 6 },
  control: { flex: 7 },
});
