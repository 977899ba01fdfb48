import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { isWholeFile } from '../../domain/filter';
import { findNextStep } from '../../domain/locationProgress';
import { SESSION_STATUS } from '../../domain/records';
import { useFormatters, useListName } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { AuditLabel, Page, PageHeader } from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { CountedByChip } from '../../widgets/scanning';
import { CategoryCounters } from './CategoryCounters';
import { CheckTable } from './CheckTable';
import { FinishButton } from './FinishButton';
import { LayoutOfferBanner, LayoutOfferSheet, useLayoutOffer } from './layout';
import { LocationActions } from './locations/LocationActions';
import { LocationPanel } from './locations/LocationPanel';
import { LocationTable } from './locations/LocationTable';
import { ProgressPanel } from './ProgressPanel';
import { ScanBanners } from './ScanBanners';
import { ScanButton } from './ScanButton';
import { ScanFaults } from './ScanFaults';
import { ScanToolbar } from './ScanToolbar';
import { useReaderControl } from './useReaderControl';

const shouldSkipRender = (previousProps, { isFocused }) => !isFocused;

/** The open session. It skips progress updates while a live list covers it. */
export const ScanView = memo(({ snapshot }) => {
  const navigation = useNavigation();
  const { formatAuditLabel } = useFormatters();
  const { session, readRate } = snapshot;
  const { id: sessionId, counts, filter, isByLocation } = session;
  const listName = useListName(session);
  const layoutOffer = useLayoutOffer(session);
  useReaderControl();

  const openLiveTags = useCallback(
    category => navigation.navigate(ROUTE.LIVE_TAGS, { sessionId, category }),
    [navigation, sessionId]
  );

  const renderFinishButton = buttonProps => (
    <FinishButton layoutOffer={layoutOffer} snapshot={snapshot} {...buttonProps} />
  );
  // Next has the footer until the last location.
  const headerAction =
    isByLocation && findNextStep(snapshot)
      ? renderFinishButton({ variant: 'text', isCompact: true, style: styles.headerAction })
      : null;
  const footerProps = isByLocation
    ? {
        primaryAction: (
          <LocationActions snapshot={snapshot} renderFinishButton={renderFinishButton} />
        ),
      }
    : { primaryAction: <ScanButton />, secondaryAction: renderFinishButton() };
  const Table = isByLocation ? LocationTable : CheckTable;

  const tableHeader = (
    <>
      <ScanBanners session={session} />
      <LayoutOfferBanner layoutOffer={layoutOffer} />
      <AuditLabel filter={filter} />
      {isByLocation ? (
        <LocationPanel snapshot={snapshot} />
      ) : (
        <ProgressPanel session={session} readRate={readRate} />
      )}
      <CategoryCounters counts={counts} onSelect={openLiveTags} />
      <ScanToolbar sessionId={sessionId} />
      {session.status === SESSION_STATUS.DRAFT ? <CountedByChip /> : null}
    </>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          title={listName}
          subtitle={isWholeFile(filter) ? formatAuditLabel(filter) : null}
          status={<ReaderChip isShort={headerAction !== null} />}
          actions={headerAction}
        />
      }
      {...footerProps}
    >
      <ScanFaults />
      <Table header={tableHeader} snapshot={snapshot} />
      <LayoutOfferSheet session={session} layoutOffer={layoutOffer} />
    </Page>
  );
}, shouldSkipRender);

const styles = StyleSheet.create({
  headerAction: { marginStart: 10, marginEnd: 14 },
});
