import { formatAmount } from '../domain/amounts';
import { AMOUNT_FIELD_NAMES } from '../domain/fields';
import { getTextContext } from '../domain/tagEncoding';
import { joinParts } from '../domain/text';
import { FINDING, getVerdict, VERDICT } from '../domain/verdict';
import { localizeDigits } from './numbers';

export const createVerdictFormatters = (i18n, language) => {
  const t = i18n.getFixedT(language, 'verdict');

  /** "9,870,000 · 24.6 g", or `null` for a `Total` without an amount. */
  const formatAmounts = (total, amountUnits) =>
    joinParts(
      AMOUNT_FIELD_NAMES.filter(name => total[name]?.amount).map(name =>
        localizeDigits(formatAmount(total[name].amount, amountUnits[name]), language)
      )
    ) || null;

  /** Like `formatAmounts`, and names a value that has no unit, which could be taken for a count. */
  const formatLabeledAmounts = (total, amountUnits) => {
    const amounts = formatAmounts(total, amountUnits);
    return total.value?.amount && !amountUnits.value ? t('labeledAmounts', { amounts }) : amounts;
  };

  /** "1 has no value", or `null` if every row of a `Total` has the amounts of its list. */
  const formatAbsentAmounts = total =>
    joinParts(
      AMOUNT_FIELD_NAMES.filter(name => total[name]?.absentCount).map(name =>
        t(`absent.${name}`, { count: total[name].absentCount })
      )
    ) || null;

  /** Returns the texts of `getVerdict`. A surplus of products is part of the headlines. */
  const formatVerdict = session => {
    const { kind, unexplained, findings } = getVerdict(session);
    const texts = findings.map(({ type, count }) => ({
      type,
      count,
      text: t(`findings.${type}`, { count, value: count }),
    }));
    const surplus = texts.find(({ type }) => type === FINDING.SURPLUS);
    const formatHeadline = group => {
      const value = kind === VERDICT.UNEXPLAINED ? unexplained.count : session.counts.missing;
      // Without a summary, "All found" could hide a manual find.
      const key = kind === VERDICT.ALL_FOUND && !session.summary ? 'noneMissing' : kind;
      const headline = t(`${group}.${key}`, { value, context: getTextContext(session) });
      return surplus ? t('withSurplus', { headline, surplus: surplus.text }) : headline;
    };

    return {
      kind,
      headline: formatHeadline('headline'),
      shortHeadline: formatHeadline('shortHeadline'),
      amounts: unexplained && formatAmounts(unexplained, session.amountUnits),
      labeledAmounts: unexplained && formatLabeledAmounts(unexplained, session.amountUnits),
      absentAmounts: unexplained && formatAbsentAmounts(unexplained),
      findings: texts.filter(finding => finding !== surplus),
    };
  };

  return { formatAmounts, formatLabeledAmounts, formatAbsentAmounts, formatVerdict };
};
