import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeIssue, groupRowIssues } from '../../importer';
import { Toggle } from '../controls/Toggle';
import { Icon } from '../display/Icon';
import { Banner } from '../feedback/Banner';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const ISSUE_ICONS = {
  invalid: { name: 'alert', color: 'warning' },
  duplicate: { name: 'content-duplicate', color: 'warning' },
  warning: { name: 'information', color: 'extra' },
};

const ItemCountRow = ({ itemCount }) => {
  const { t } = useTranslation('import');
  return itemCount > 0 ? (
    <ListRow
      leading={<Icon name="check-circle" color="matched" />}
      title={t('summary.ready', { count: itemCount })}
    />
  ) : (
    <ListRow
      leading={<Icon name="alert-circle" color="missing" />}
      title={t('summary.noValidRows.title')}
      titleColor="missing"
      subtitle={t('summary.noValidRows.hint')}
    />
  );
};

/** Without `onChange`, it only states the saved choice. */
const ZeroQtyRow = ({ rowCount, isSkipped, onChange }) => {
  const { t } = useTranslation('import');
  const icon = <Icon name="numeric-0-circle-outline" color="textMuted" />;
  if (!onChange) {
    const title = t('summary.zeroQty', {
      count: rowCount,
      context: isSkipped ? 'skipped' : 'kept',
    });
    return <ListRow leading={icon} title={title} />;
  }
  return (
    <ListRow
      leading={icon}
      title={t('summary.skipZeroQty')}
      subtitle={t('summary.zeroQtyHint', { count: rowCount })}
      trailing={<Toggle label={t('summary.skipZeroQty')} isOn={isSkipped} onChange={onChange} />}
    />
  );
};

/**
 * The diagnosis of a `ValidationResult`, for a first import and a refresh alike. With
 * `onChangeSkipZeroQty` it is part of a form; otherwise it shows only what needs a look.
 */
export const ValidationSummary = ({
  result,
  skipZeroQty,
  onChangeSkipZeroQty,
  onAddZeros,
  onOpenIssues,
}) => {
  const { t } = useTranslation('import');
  const issueGroups = useMemo(() => groupRowIssues(result), [result]);
  const { items, shortEpcRows, zeroQtyCount } = result;
  if (!onChangeSkipZeroQty && issueGroups.length + zeroQtyCount === 0) return null;

  return (
    <>
      <Card hasRows>
        {onChangeSkipZeroQty ? <ItemCountRow itemCount={items.length} /> : null}
        {issueGroups.map(({ kind, issues }) => (
          <ListRow
            key={kind}
            leading={<Icon {...ISSUE_ICONS[kind]} />}
            title={t(`summary.${kind}`, { count: issues.length })}
            subtitle={t('summary.firstIssue', {
              rowNumber: issues[0].rowNumber,
              reason: describeIssue(issues[0], t).reason,
            })}
            onPress={() => onOpenIssues(issueGroups, kind)}
          />
        ))}
        {zeroQtyCount > 0 ? (
          <ZeroQtyRow
            rowCount={zeroQtyCount}
            isSkipped={skipZeroQty}
            onChange={onChangeSkipZeroQty}
          />
        ) : null}
      </Card>
      {shortEpcRows.length > 0 ? (
        <Banner
          title={t('summary.zerosLostTitle')}
          message={t('summary.zerosLost', {
            count: shortEpcRows.length,
            expectedLength: shortEpcRows[0].expectedLength,
          })}
          action={onAddZeros ? { label: t('summary.addZeros'), onPress: onAddZeros } : null}
        />
      ) : null}
    </>
  );
};
