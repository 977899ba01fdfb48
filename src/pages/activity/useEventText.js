import { useTranslation } from 'react-i18next';

import { ACTIVITY_TYPE, hidesLoss } from '../../domain/activity';
import { countReadTags } from '../../domain/classification';
import { NOTE_REASON } from '../../domain/records';
import { countsProducts, getTextContext } from '../../domain/tagEncoding';
import { joinParts } from '../../domain/text';
import { useFormatters } from '../../hooks';

/** Returns the `title` of an event, the `outcome` of its change, and the `findings` of its check. */
export const useEventText = event => {
  const { t } = useTranslation('activity');
  const { formatLabeledAmounts, formatVerdict } = useFormatters();
  const { type, session, listChange, note, total, itemCode, tagEncoding, amountUnits } = event;
  const amounts = formatLabeledAmounts(total, amountUnits);

  const formatSubject = () => {
    const { count } = total;
    if (note.reason === NOTE_REASON.NOT_STOCK) return t('tagCount', { count });
    if (itemCode && count === 1) return itemCode;
    return t('common:itemCount', { count, context: getTextContext(event) });
  };

  const describeCheck = () => {
    const verdict = formatVerdict({ ...session, tagEncoding, amountUnits });
    const findings = verdict.findings.map(({ text }) => text);
    const loss = { value: total.count };
    const hasLoss = hidesLoss(event) && total.count > 0;
    if (type === ACTIVITY_TYPE.CHECK_DISCARDED) {
      const readCount = t('readCount', { count: countReadTags(session.counts) });
      return { parts: [readCount, hasLoss && t('hadUnread', loss), amounts], findings };
    }
    return { parts: [hasLoss ? t('hadLoss', loss) : verdict.headline, amounts], findings };
  };

  const listChangeCounts = () => {
    if ([ACTIVITY_TYPE.LIST_IMPORTED, ACTIVITY_TYPE.LIST_DELETED].includes(type)) {
      const key = countsProducts(event) ? 'rowCount' : 'common:itemCount';
      return [t(key, { count: listChange.rowCount })];
    }
    const texts = ['added', 'removed', 'changed']
      .filter(name => listChange[`${name}Count`] > 0)
      .map(name => t(`changes.${name}`, { value: listChange[`${name}Count`] }));
    return texts.length > 0 ? texts : [t('changes.none')];
  };

  const describeChange = () => {
    if (note) return { parts: [amounts] };
    if (event.wasRead !== null) {
      const evidence = t(event.wasRead ? 'withRead' : 'withoutRead');
      return { parts: [type === ACTIVITY_TYPE.ITEM_FOUND && evidence, amounts] };
    }
    if (!listChange) return describeCheck();
    const missed = total.count > 0 && t('changes.missed', { value: total.count });
    const caveat = !listChange.isCompared && t('changes.notCompared');
    return { parts: [...listChangeCounts(), missed, amounts, caveat] };
  };

  const { parts, findings = [] } = describeChange();
  const title = t(`titles.${type}`, {
    itemCode,
    ...(note && { subject: formatSubject(), reason: t(`results:notes.reasons.${note.reason}`) }),
  });
  return { title, outcome: joinParts(parts), findings: joinParts(findings) };
};
