import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportDraft } from '../../hooks';
import { groupRowIssues } from '../../importer';
import { ROUTE } from '../../navigation/routes';
import { Banner, Card, Icon, ListRow, Toggle } from '../../widgets';

const ISSUE_ICONS = {
  invalid: { name: 'alert', color: 'warning' },
  duplicate: { name: 'content-duplicate', color: 'warning' },
  warning: { name: 'information', color: 'extra' },
};

export const ValidationSummary = ({ result, skipZeroQty, onChangeSkipZeroQty }) => {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { setDraft } = useImportDraft();
  const issueGroups = useMemo(() => groupRowIssues(result), [result]);
  const { items, shortEpcRows, zeroQtyCount } = result;

  const openIssues = kind => {
    setDraft(draft => ({ ...draft, issueGroups }));
    navigation.navigate(ROUTE.IMPORT_ISSUES, { kind });
  };

  return (
    <>
      <Card hasRows>
        {items.length > 0 ? (
          <ListRow
            leading={<Icon name="check-circle" color="matched" />}
            title={t('summary.ready', { count: items.length })}
          />
        ) : (
          <ListRow
            leading={<Icon name="alert-circle" color="missing" />}
            title={t('summary.noValidRows.title')}
            titleColor="missing"
            subtitle={t('summary.noValidRows.hint')}
          />
        )}
        {issueGroups.map(({ kind, issues }) => (
          <ListRow
            key={kind}
            leading={<Icon {...ISSUE_ICONS[kind]} />}
            title={t(`summary.${kind}`, { count: issues.length })}
            subtitle={t('summary.firstIssue', {
              rowNumber: issues[0].rowNumber,
              reason: t(`reasons.${issues[0].reason}`, { replace: issues[0] }),
            })}
            onPress={() => openIssues(kind)}
          />
        ))}
        {zeroQtyCount > 0 ? (
          <ListRow
            leading={<Icon name="numeric-0-circle-outline" color="textMuted" />}
            title={t('summary.skipZeroQty')}
            subtitle={t('summary.zeroQtyHint', { count: zeroQtyCount })}
            trailing={
              <Toggle
                label={t('summary.skipZeroQty')}
                isOn={skipZeroQty}
                onChange={onChangeSkipZeroQty}
              />
            }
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
        />
      ) : null}
    </>
  );
};
