import { useTranslation } from 'react-i18next';

import { joinParts } from '../../domain/text';
import { Button, ListRow, SectionHeader, Toggle, Typography } from '../../widgets';

/** Introduces the products that go to 0, and switches all of them at once. */
export const ZeroHeader = ({ areAllKept, onKeepAll }) => {
  const { t } = useTranslation('counts');

  return (
    <>
      <SectionHeader title={t('zeros.title')}>
        <Button
          isCompact
          variant="text"
          label={t(areAllKept ? 'zeros.setAll' : 'zeros.keepAll')}
          onPress={() => onKeepAll(!areAllKept)}
        />
      </SectionHeader>
      <Typography variant="caption" color="textMuted">
        {t('zeros.hint')}
      </Typography>
    </>
  );
};

/** One `CountChange` to 0. With `isKept`, its row stays as it is. */
export const ZeroRow = ({ change, isKept, onKeep }) => {
  const { t } = useTranslation('counts');
  const { result, location, presentCount } = change;
  const zeroText = t(presentCount === null ? 'zeros.set' : 'zeros.setFrom', {
    value: presentCount,
  });
  const name = joinParts([result.stockCode, location]);

  return (
    <ListRow
      title={name}
      subtitle={result.name}
      subtitleLineCount={2}
      trailing={
        <Toggle
          label={t('zeros.toggle', { name })}
          isOn={!isKept}
          onChange={isOn => onKeep(!isOn)}
        />
      }
    >
      <Typography variant="captionStrong" color={isKept ? 'textMuted' : 'missing'}>
        {isKept ? t('zeros.kept') : zeroText}
      </Typography>
    </ListRow>
  );
};
