import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canHoldNote } from '../../domain/tagNotes';
import { createStylesHook } from '../../theme';
import { Icon, ItemSummary, Touchable } from '../../widgets';
import { ResultAction } from './ResultAction';
import { ResultHints } from './ResultHints';

/** One tag. Where it can hold a note, pressing it edits the note or toggles its selection. */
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

    const summary = (
      <ItemSummary
        item={result}
        detail={[result.group, result.location].filter(Boolean).join(' · ')}
      >
        <ResultHints result={result} session={session} {...hints} />
      </ItemSummary>
    );

    if (isSelecting) {
      return (
        <Touchable
          testID="result-row"
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onToggle(result.epc)}
          style={[styles.row, styles.content, isSelected && styles.selected]}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'accent' : 'textMuted'}
          />
          {summary}
        </Touchable>
      );
    }

    return (
      <View testID="result-row" style={styles.row}>
        {isEditable && canHoldNote(result.category) ? (
          <Touchable
            accessibilityHint={t('notes.rowHint')}
            onPress={() => onEditNotes([result])}
            onLongPress={() => onToggle(result.epc)}
            style={[styles.content, styles.fill]}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={[styles.content, styles.fill]}>{summary}</View>
        )}
        {isEditable ? <ResultAction result={result} sessionId={session.id} scope={scope} /> : null}
      </View>
    );
  }
);

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14 },
  content: { flexDirection: 'row', gap: 12, paddingVertical: 10 },
  fill: { flex: 1 },
  selected: { backgroundColor: colors.accentTint },
}));
