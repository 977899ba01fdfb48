import { useTranslation } from 'react-i18next';

import { getExpectedCount } from '../../domain/classification';
import { useFormatters, useListName } from '../../hooks';
import { Typography } from '../display/Typography';
import { SessionRow } from '../stock/SessionRow';

/** A paused session: its list, label, start time and how far it has come. */
export const OpenSessionRow = ({ session }) => {
  const { t } = useTranslation('scanning');
  const { formatAuditLabel, formatDateTime } = useFormatters();
  const { counts, filter, startedAt } = session;
  const listName = useListName(session);

  return (
    <SessionRow
      session={session}
      title={t('openSession.title', { listName })}
      subtitle={`${formatDateTime(startedAt)} · ${formatAuditLabel(filter)}`}
      trailing={null}
    >
      <Typography variant="caption" color="textMuted">
        {t('foundOfExpected', { found: counts.matched, expected: getExpectedCount(counts) })}
      </Typography>
    </SessionRow>
  );
};
