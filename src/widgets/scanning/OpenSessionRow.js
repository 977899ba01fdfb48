import { useTranslation } from 'react-i18next';

import { getExpectedCount } from '../../domain/classification';
import { useFormatters, useListName } from '../../hooks';
import { Typography } from '../display/Typography';
import { ListRow } from '../layout/ListRow';
import { SessionRing } from '../stock/SessionRing';

/** A paused session: its list, label, start time and how far it has come. */
export const OpenSessionRow = ({ session }) => {
  const { t } = useTranslation('scanning');
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const { counts, filter, startedAt } = session;
  const listName = useListName(session);

  return (
    <ListRow
      leading={<SessionRing counts={counts} />}
      title={t('openSession.title', { listName })}
      subtitle={`${formatDateTime(startedAt)} · ${formatAuditLabel(filter)}`}
    >
      <Typography variant="caption" color="textMuted">
        {t('foundOfExpected', { found: counts.matched, expected: getExpectedCount(counts) })}
      </Typography>
    </ListRow>
  );
};
