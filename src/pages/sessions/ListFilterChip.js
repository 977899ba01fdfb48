import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks';
import { Chip, OptionSheet } from '../../widgets';

/** Chooses one of `lists`, each `{ id, name }`, or all of them as `null`. */
export const ListFilterChip = ({ lists, listId, onChange }) => {
  const { t } = useTranslation('sessions');
  const sheet = useDisclosure();
  const selectedList = lists.find(({ id }) => id === listId);
  const options = [
    { value: null, label: t('filter.all') },
    ...lists.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      {selectedList ? (
        <Chip
          isSelected
          label={selectedList.name}
          clearAction={{ label: t('filter.clear'), onPress: () => onChange(null) }}
          onPress={sheet.open}
        />
      ) : (
        <Chip label={t('filter.all')} trailingIcon="chevron-down" onPress={sheet.open} />
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('filter.title')}
        options={options}
        value={listId}
        onChange={onChange}
      />
    </>
  );
};
