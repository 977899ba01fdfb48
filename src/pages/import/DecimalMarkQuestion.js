import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { localizeDigits } from '../../localization';
import { Card, SegmentedControl, Typography } from '../../widgets';

/** Asks which value an `AmbiguousNumber` has. The answer is a decimal mark. */
export const DecimalMarkQuestion = ({ number, decimalMark, onChange }) => {
  const { t, i18n } = useTranslation('import');
  const title = t('decimalMark.question', { numberText: number.text });
  const options = Object.entries(number.valuesByMark).map(([mark, value]) => ({
    value: mark,
    label: localizeDigits(value, i18n.language),
  }));

  return (
    <Card style={styles.card}>
      <Typography variant="bodyStrong">{title}</Typography>
      <SegmentedControl label={title} options={options} value={decimalMark} onChange={onChange} />
      <Typography variant="caption" color="textMuted">
        {t('decimalMark.hint')}
      </Typography>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 8 } });
