import { useTranslation } from 'react-i18next';

import { TAG_ENCODING } from '../../domain/tagEncoding';
import { DropdownRow } from '../../widgets/lists';

/** The choice of what the tag column holds. */
export const TagEncodingRow = ({ tagEncoding, onChange }) => {
  const { t } = useTranslation('import');
  const options = Object.values(TAG_ENCODING).map(value => ({
    value,
    label: t(`tagEncoding.${value}.name`),
    description: t(`tagEncoding.${value}.description`),
  }));

  return (
    <DropdownRow
      label={t('tagEncoding.label')}
      hint={t(`tagEncoding.${tagEncoding}.hint`)}
      options={options}
      value={tagEncoding}
      onChange={onChange}
    />
  );
};
