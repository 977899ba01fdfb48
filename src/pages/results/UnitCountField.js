import { useTranslation } from 'react-i18next';

import { normalizeDigits } from '../../domain/text';
import { IconButton, TextField } from '../../widgets';

/** Returns the whole number in `text`, or `null` unless it is from 1 to `maxCount`. */
export const parseUnitCount = (text, maxCount) => {
  const digits = normalizeDigits(text).trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  return count >= 1 && count <= maxCount ? count : null;
};

/** How many of the `maxCount` missing units of a product a note is for. */
export const UnitCountField = ({ text, maxCount, onChangeText }) => {
  const { t } = useTranslation('results');
  const count = parseUnitCount(text, maxCount);

  const renderStepButton = (key, step, limit) => (
    <IconButton
      isRepeatable
      icon={key}
      label={t(`notes.units.${key}`)}
      isDisabled={count === limit}
      onPress={() => onChangeText(String(count === null ? limit : count + step))}
    />
  );

  return (
    <TextField
      selectTextOnFocus
      inputMode="numeric"
      label={t('notes.units.label', { value: maxCount })}
      value={text}
      onChangeText={onChangeText}
      error={count === null ? t('notes.units.error', { value: maxCount }) : null}
      trailing={
        <>
          {renderStepButton('minus', -1, 1)}
          {renderStepButton('plus', 1, maxCount)}
        </>
      }
    />
  );
};
