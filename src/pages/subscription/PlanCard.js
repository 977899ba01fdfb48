import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, createStylesHook } from '../../theme';
import { Icon, Touchable, Typography } from '../../widgets';

/** @param {{ savingPercent: number }} props A `savingPercent` of 0 shows no badge. */
export const PlanCard = ({ plan, caption, savingPercent, isSelected, isDisabled, onPress }) => {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const name = t(`plan.${plan.id}.name`);
  const period = t(`plan.${plan.id}.period`);
  const saving = savingPercent > 0 ? t('plan.saving', { value: savingPercent }) : null;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${plan.displayPrice} ${period}`, caption, saving]
        .filter(Boolean)
        .join(', ')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.description}>
        <View style={styles.nameRow}>
          <Typography variant="button">{name}</Typography>
          {saving ? (
            <View style={styles.saving}>
              <Typography variant="label" color="onAccent">
                {saving}
              </Typography>
            </View>
          ) : null}
        </View>
        <Typography variant="caption" color="textMuted">
          {caption}
        </Typography>
      </View>
      <View style={styles.price}>
        <Typography variant="heading" align="right">
          {plan.displayPrice}
        </Typography>
        <Typography variant="caption" color="textMuted" align="right">
          {period}
        </Typography>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 15,
    borderRadius: RADIUS.CARD,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding makes up for the wider border, so that the text does not move.
  selectedCard: {
    padding: 14,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  description: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  saving: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.PILL,
    backgroundColor: colors.matched,
  },
  price: { maxWidth: '45%' },
}));
