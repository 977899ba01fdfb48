import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { FONT, RADIUS, useTheme } from '../../../src/theme';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date and time inputs, in place of the phone's picker. */
export const DateTimePicker = ({
  mode,
  value,
  minimumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}) => {
  const { colors } = useTheme();
  const format = FORMATS[mode];

  const reportChange = ({ target }) => {
    if (target.value) onChange(parse(target.value, format, value));
  };

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={lightFormat(value, format)}
      min={minimumDate && lightFormat(minimumDate, format)}
      onChange={reportChange}
      style={{
        padding: 16,
        border: 0,
        borderRadius: RADIUS.CONTROL,
        background: colors.surfaceAlt,
        color: colors.text,
        colorScheme,
        font: `26px ${FONT.HEADING}`,
      }}
    />
  );
};
