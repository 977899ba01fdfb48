import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDisclosure, useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectRecordRefusalState } from '../../selectors/syncSelectors';
import { createStylesHook } from '../../theme';
import { BottomSheet, Card } from '../../widgets';
import { useSyncNow } from '../../widgets/sync';
import { NoticeLine } from './NoticeLine';
import { SourceSessionsSheet } from './SourceSessionsSheet';
import { useResultAccess } from './useResultAccess';

/** Returns the props of a `NoticeLine` and a short `title` for each notice, most urgent first. */
const useNotices = (session, openSources) => {
  const { t } = useTranslation('results');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { laterSession } = useResultAccess(session);
  const refusalState = useSelector(state => selectRecordRefusalState(state, session.id));
  const { onPress: syncNow } = useSyncNow();
  const { skippedRowCount, sourceSessions } = session;

  return [
    refusalState && {
      icon: 'cloud-alert-outline',
      color: 'missing',
      title: t('sync:notSynced'),
      text: `${t('sync:notSynced')} · ${t(`sync:state.${refusalState}.banner`)}`,
      actionIcon: 'refresh',
      onPress: syncNow,
    },
    laterSession && {
      icon: 'history',
      color: 'warning',
      title: t('notices.superseded'),
      text: t('summary.superseded', {
        time: formatDateTime(laterSession.finishedAt, { isInline: true }),
      }),
      onPress: () =>
        navigation.push(ROUTE.RESULTS, { sessionId: laterSession.id, isReadOnly: true }),
    },
    skippedRowCount > 0 && {
      icon: 'alert',
      color: 'warning',
      title: t('notices.skippedRows', { count: skippedRowCount }),
      text: t('skippedRows', { count: skippedRowCount }),
    },
    sourceSessions.length > 0 && {
      icon: 'call-merge',
      color: 'textMuted',
      title: t('notices.sources'),
      text: t('summary.sources', { count: sourceSessions.length }),
      onPress: openSources,
    },
  ].filter(Boolean);
};

/** One line for all that qualifies a verdict. It names several notices, and opens them in full. */
export const ResultNotices = ({ session }) => {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const noticeSheet = useDisclosure();
  const sourceSheet = useDisclosure();
  const notices = useNotices(session, sourceSheet.open);
  if (notices.length === 0) return null;

  const overviewProps = notices.length > 1 && {
    text: notices.map(({ title }) => title).join(' · '),
    actionIcon: 'chevron-right',
    onPress: noticeSheet.open,
  };
  const renderNotice = ({ onPress, ...notice }) => {
    const closeAndRun = () => {
      noticeSheet.close();
      onPress();
    };
    return <NoticeLine key={notice.title} {...notice} onPress={onPress && closeAndRun} />;
  };

  return (
    <View style={styles.notices}>
      <NoticeLine {...notices[0]} {...overviewProps} />
      <BottomSheet
        isOpen={noticeSheet.isOpen}
        onClose={noticeSheet.close}
        title={t('notices.title')}
      >
        <Card hasRows>{notices.map(renderNotice)}</Card>
      </BottomSheet>
      <SourceSessionsSheet
        sources={session.sourceSessions}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  notices: { borderTopWidth: 1, borderColor: colors.border },
}));
