import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks';
import { BottomSheet, Card, ListRow, Typography } from '../../../widgets';

const FIELDS = [
  'modelName',
  'firmwareVersion',
  'variant',
  'areChannelsLocked',
  'regionCode',
  'frameCount',
  'lostFrameCount',
  'errorEventCount',
];

/** Shows the result of `reader.getDetails()`, and is closed while `details` is `null`. */
export const ReaderDetailsSheet = ({ details, onClose }) => {
  const { t } = useTranslation('reader');
  const { formatNumber } = useFormatters();
  const modelFields = FIELDS.filter(field => details?.[field] !== undefined);

  const formatValue = value => {
    if (typeof value === 'boolean') return t(value ? 'details.yes' : 'details.no');
    return typeof value === 'number' ? formatNumber(value) : (value ?? '–');
  };

  return (
    <BottomSheet isOpen={details !== null} onClose={onClose} title={t('details.title')}>
      <Card hasRows>
        {modelFields.map(field => (
          <ListRow
            key={field}
            title={t(`details.${field}`)}
            trailing={<Typography color="textMuted">{formatValue(details[field])}</Typography>}
          />
        ))}
      </Card>
      <Typography variant="caption" color="textMuted">
        {t('details.note')}
      </Typography>
    </BottomSheet>
  );
};
