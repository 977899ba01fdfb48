import { createStylesHook } from '../../theme';
import { Icon } from '../display/Icon';
import { ListRow } from '../layout/ListRow';

/** A `ListRow` that is one of several choices. */
export const RadioRow = ({ isSelected, style, ...rowProps }) => {
  const styles = useStyles();

  return (
    <ListRow
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
      style={[style, isSelected && styles.selected]}
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  selected: { backgroundColor: colors.accentTint },
}));
