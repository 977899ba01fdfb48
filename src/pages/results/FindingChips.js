import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CATEGORY } from '../../domain/classification';
import { getRowCount } from '../../domain/products';
import { sumBy } from '../../domain/sumBy';
import { FINDING } from '../../domain/verdict';
import { useFormatters } from '../../hooks';
import { Chip } from '../../widgets';
import { NOTE_ICONS } from '../../widgets/results';
import { VIEW_MODE } from './useResultView';

const MAX_VISIBLE_CHIP_COUNT = 2;
const REMOVED_TYPE = 'removed';

const CHIPS_BY_TYPE = {
  [FINDING.UNCOUNTED]: { icon: 'map-marker-off', tone: 'warning', view: { mode: 'location' } },
  [FINDING.MISPLACED]: {
    icon: 'map-marker-alert',
    tone: 'warning',
    view: { mode: VIEW_MODE.MISPLACED },
  },
  [FINDING.FOUND_MANUALLY]: {
    icon: 'hand-back-right-outline',
    tone: 'warning',
    view: { category: CATEGORY.MATCHED },
  },
  [REMOVED_TYPE]: { icon: 'playlist-remove', view: { mode: VIEW_MODE.REMOVED } },
};

const getChip = type =>
  CHIPS_BY_TYPE[type] ?? { icon: NOTE_ICONS[type], view: { category: CATEGORY.MISSING } };

/** A chip for each finding of the verdict, and for the rows that left the list. Each opens its rows. */
export const FindingChips = ({ session, removedRows, onOpenView }) => {
  const { t } = useTranslation('results');
  const { formatVerdict } = useFormatters();
  const removedCount = sumBy(removedRows, getRowCount);
  const findings = formatVerdict(session).findings.concat(
    removedCount > 0
      ? { type: REMOVED_TYPE, text: t('summary.removed', { value: removedCount }) }
      : []
  );

  if (findings.length === 0) return null;

  const chips = findings.map(({ type, text }) => ({ type, label: text, ...getChip(type) }));
  // The line scrolls, so that the rows stay in view. A warning must not be among the hidden chips.
  if (chips.length > MAX_VISIBLE_CHIP_COUNT) {
    chips.sort((first, second) => Number(!first.tone) - Number(!second.tone));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ type, view, ...chipProps }) => (
        <Chip key={type} {...chipProps} onPress={() => onOpenView?.(view)} style={styles.chip} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // It extends to the card's edges, and its touch targets into the space below.
  line: { marginHorizontal: -14, marginTop: 2, marginBottom: -10 },
  chips: { gap: 6, paddingHorizontal: 14 },
  chip: { flexShrink: 0 },
});
