import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../domain/classification';
import { useFormatters } from '../../hooks';
import { MAX_FONT_SCALE } from '../../theme';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Typography } from '../display/Typography';

// A count from here on fits a quarter of a narrow phone only in the smaller size.
const LONG_COUNT = 10000;
const LONG_COUNT_FONT_SIZE = 14;

export const CategoryTabs = ({ counts, category, onChange }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasLongCount = Object.values(counts).some(count => count >= LONG_COUNT);

  const options = CATEGORIES.map(value => {
    const label = t(`category.${value}`);
    const count = formatNumber(counts[value]);
    const header = (
      <Typography
        maxFontSizeMultiplier={hasLongCount ? 1 : MAX_FONT_SCALE}
        variant="heading"
        size={hasLongCount ? LONG_COUNT_FONT_SIZE : undefined}
        color={value}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {count}
      </Typography>
    );
    return { value, label, header, accessibilityLabel: `${label}: ${count}` };
  });

  return <SegmentedControl options={options} value={category} onChange={onChange} />;
};
