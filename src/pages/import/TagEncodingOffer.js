import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestTagEncoding, truncateText } from '../../importer';
import { Banner } from '../../widgets';

const MAX_EXAMPLE_LENGTH = 32;

/** Offers Numbers or Text when most rows of a `ValidationResult` are not EPCs. */
export const TagEncodingOffer = ({ result, onChange }) => {
  const { t } = useTranslation('import');
  const suggestion = useMemo(() => suggestTagEncoding(result), [result]);
  if (!suggestion) return null;

  const { tagEncoding } = suggestion;
  const example = truncateText(suggestion.example, MAX_EXAMPLE_LENGTH);
  return (
    <Banner
      tone="extra"
      icon="tag-search-outline"
      title={t(`tagEncoding.${tagEncoding}.offer.title`)}
      message={t(`tagEncoding.${tagEncoding}.offer.message`, { example })}
      action={{
        label: t(`tagEncoding.${tagEncoding}.offer.accept`),
        onPress: () => onChange(tagEncoding),
      }}
    />
  );
};
