import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getSearchKey } from '../../domain/search';
import { PAGE_MARGIN } from '../../theme';
import { RadioRow } from '../controls/RadioRow';
import { SearchField } from '../controls/SearchField';
import { NoMatchState } from '../feedback/NoMatchState';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/** The content of `OptionSheet`. A long list gets a search field. `renderOption` replaces the rows. */
export const OptionList = ({
  options,
  value,
  onSelect,
  getDescription = option => option.description,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  renderOption,
}) => {
  const [query, setQuery] = useState('');

  const matchingOptions = useMemo(() => {
    const searchKey = getSearchKey(query);
    return searchKey
      ? options.filter(({ label }) => getSearchKey(label).includes(searchKey))
      : options;
  }, [options, query]);

  const renderRadioRow = option => (
    <RadioRow
      title={option.label}
      subtitle={getDescription(option)}
      subtitleLineCount={2}
      isSelected={option.value === value}
      onPress={() => onSelect(option.value)}
      style={styles.option}
    />
  );

  return (
    <>
      {isSearchable ? (
        <SearchField value={query} onChangeText={setQuery} style={styles.search} />
      ) : null}
      <FlatList
        data={matchingOptions}
        renderItem={({ item }) => (renderOption ?? renderRadioRow)(item)}
        keyExtractor={option => JSON.stringify(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState query={query} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_MARGIN },
  option: { paddingHorizontal: PAGE_MARGIN },
});
