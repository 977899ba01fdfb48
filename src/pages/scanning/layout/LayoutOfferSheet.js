import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PAD_SIDE, parseHexDigits } from '../../../domain/tagLayout';
import { useAsyncAction, useServices, useToast } from '../../../hooks';
import { selectStockList } from '../../../selectors/recordSelectors';
import { BottomSheet, Button, ErrorBanner, ProgressBar, Typography } from '../../../widgets';
import { LayoutExample } from './LayoutExample';

/** Names what a user would notice first about the difference between a value and its tag. */
const getDifference = ({ tagLayout, example }) => {
  if (tagLayout.hasPcWord) return 'pcWord';
  if (tagLayout.isAscii) return tagLayout.prefix ? 'textPrefix' : 'text';
  if (tagLayout.prefix) return 'prefix';
  if (example.epc.length <= parseHexDigits(example.sourceTag).length) return 'length';
  return tagLayout.padSide === PAD_SIDE.LEFT ? 'zerosLeft' : 'zerosRight';
};

/** The import leaves out a value that is too short to be an EPC, but accepts it with a layout. */
const countShortRows = list =>
  list?.skippedRows.filter(({ reason }) => reason === 'epc_length_invalid').length ?? 0;

const OfferDetails = ({ offer, listId }) => {
  const { t } = useTranslation('layout');
  const shortRowCount = useSelector(state => countShortRows(selectStockList(state, listId)));
  const { matchCount, unknownCount, example, tagLayout } = offer;
  const tags = t(matchCount === unknownCount ? 'tags.all' : 'tags.some', {
    matchCount,
    unknownCount,
  });

  return (
    <>
      <Typography color="textMuted">{t(`difference.${getDifference(offer)}`, { tags })}</Typography>
      <LayoutExample example={example} tagLayout={tagLayout} />
      <Typography variant="caption" color="textMuted">
        {t('kept')}
        {shortRowCount > 0 && !tagLayout.hasPcWord
          ? ` ${t('shortRows', { count: shortRowCount })}`
          : null}
      </Typography>
    </>
  );
};

/** Shows the offer of `useLayoutOffer`, and corrects the list and `session` on one tap. */
export const LayoutOfferSheet = ({ session, layoutOffer: { offer, isOpen, decline } }) => {
  const { t } = useTranslation('layout');
  const { scanner } = useServices();
  const showToast = useToast();
  const correction = useAsyncAction();
  const count = offer?.matchCount;

  const acceptOffer = () =>
    correction.run(async options => {
      await scanner.correctLayout(session.id, offer.tagLayout, options);
      showToast(t('corrected', { count }));
    });

  const closeSheet = () => {
    correction.cancel();
    correction.clearError();
    decline();
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      icon="tag-search-outline"
      tone="extra"
      title={t('title')}
      footer={
        <>
          <Button
            icon="check"
            label={t('accept', { count })}
            isLoading={correction.isRunning}
            onPress={acceptOffer}
          />
          <Button
            variant="secondary"
            label={t(correction.isRunning ? 'common:actions.cancel' : 'decline')}
            onPress={closeSheet}
          />
        </>
      }
    >
      {offer ? <OfferDetails offer={offer} listId={session.listId} /> : null}
      {correction.progress === null ? null : (
        <ProgressBar label={t('correcting')} fraction={correction.progress} />
      )}
      <ErrorBanner error={correction.error} />
    </BottomSheet>
  );
};
