import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { normalizeText } from '../../domain/text';
import { PAGE_MARGIN, createStylesHook } from '../../theme';
import { SearchField } from '../controls/SearchField';
import { Icon } from '../display/Icon';
import { NoMatchState } from '../feedback/NoMatchState';
import { ListRow } from '../layout/ListRow';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/** The content of `OptionSheet`. A long list gets a search field. */
export const OptionList = ({
  options,
  value,
  onSelect,
  getDescription = option => option.description,
}) => {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  const matchingOptions = useMemo(() => {
    const searchKey = normalizeText(query);
    return searchKey
      ? options.filter(({ label }) => normalizeText(label).includes(searchKey))
      : options;
  }, [options, query]);

  const renderOption = ({ item: option }) => {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        title={option.label}
        subtitle={getDescription(option)}
        subtitleLineCount={2}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        }
        onPress={() => onSelect(option.value)}
        style={[styles.option, isSelected && styles.selectedOption]}
      />
    );
  };

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
        <SearchField value={query} onChangeText={setQuery} style={styles.search} />
      ) : null}
      <FlatList
        data={matchingOptions}
        renderItem={renderOption}
        keyExtractor={option => JSON.stringify(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState query={query} />}
      />
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  search: { marginHorizontal: PAGE_MARGIN },
  option: { paddingHorizontal: PAGE_MARGIN },
  selectedOption: { backgroundColor: colors.accentTint },
}));
