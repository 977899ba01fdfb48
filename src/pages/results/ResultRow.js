import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { canHoldNote } from '../../domain/tagNotes';
import { joinParts } from '../../domain/text';
import { createStylesHook } from '../../theme';
import { Icon, ItemActionRow, ItemSummary, Touchable } from '../../widgets';
import { hasActions, ResultActions } from './ResultActions';
import { ResultHints } from './ResultHints';
import { useItemPage } from './useItemPage';

/** One tag. Pressing it opens its item, or toggles it while rows are being selected. */
export const ResultRow = memo(
  ({
    result,
    session,
    scope,
    isEditable,
    isSelecting,
    isSelected,
    onToggle,
    onEditNotes,
    ...hints
  }) => {
    const { t } = useTranslation('results');
    const styles = useStyles();
    const openItem = useItemPage(session, { isEditable });
    const location =
      result.isMisplaced && result.location
        ? t('hints.belongsIn', { location: result.location })
        : result.location;
    const summaryProps = {
      item: result,
      detail: joinParts([result.group, location]),
      amountUnits: session.amountUnits,
      children: <ResultHints result={result} session={session} {...hints} />,
    };

    if (isSelecting) {
      return (
        <Touchable
          testID="result-row"
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onToggle(result.epc)}
          style={[styles.selectable, isSelected && styles.selected]}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'accent' : 'textMuted'}
          />
          <ItemSummary {...summaryProps} />
        </Touchable>
      );
    }

    const editNote =
      isEditable && canHoldNote(result.category) ? () => onEditNotes([result]) : null;
    const actions = hasActions(result, isEditable) ? (
      <ResultActions result={result} sessionId={session.id} scope={scope} onEditNote={editNote} />
    ) : null;

    return (
      <ItemActionRow
        testID="result-row"
        {...summaryProps}
        actions={actions}
        // An unknown tag has no item.
        onPress={result.category === CATEGORY.UNKNOWN ? editNote : () => openItem(result)}
        onLongPress={editNote && (() => onToggle(result.epc))}
      />
    );
  }
);

const useStyles = createStylesHook(colors => ({
  selectable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.accentTint },
}));
