import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { reconcileNotifications, setNotificationsOn } from '../../actions/notificationActions';
import { useAsyncAction, useIsNarrowScreen, useServices } from '../../hooks';
import { selectNotificationState } from '../../selectors/reminderSelectors';
import { selectSettings } from '../../selectors/settingsSelectors';
import { Banner, Card, ErrorBanner, IconTile, ListRow, Toggle } from '../../widgets';

/** The switch for all of this phone's reminder notifications. */
export const NotificationCard = () => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const isNarrowScreen = useIsNarrowScreen();
  const opening = useAsyncAction();
  const { notificationsOn } = useSelector(selectSettings);
  const { permission, isExactAlarmDenied, hasScheduleFailed } =
    useSelector(selectNotificationState);
  const isBlocked = permission === 'denied';
  const isOn = notificationsOn && permission === 'granted';
  const statusKey = isOn ? 'notifications.on' : 'notifications.off';

  return (
    <>
      <Card hasRows>
        <ListRow
          leading={
            isNarrowScreen ? null : (
              <IconTile
                name={isOn ? 'bell-outline' : 'bell-off-outline'}
                tone={isOn ? 'accent' : undefined}
              />
            )
          }
          title={t('notifications.title')}
          subtitle={t(isBlocked ? 'notifications.blocked' : statusKey)}
          trailing={
            <Toggle
              label={t('notifications.title')}
              isOn={isOn}
              isDisabled={isBlocked}
              onChange={value => dispatch(setNotificationsOn(value))}
            />
          }
        />
        {isBlocked ? (
          <Banner
            message={t('notifications.blockedMessage')}
            action={{
              label: t('common:actions.openSettings'),
              onPress: () => opening.run(() => notifications.openSettings()),
            }}
            style={styles.banner}
          />
        ) : null}
        {isOn && isExactAlarmDenied ? (
          <Banner
            icon="clock-alert-outline"
            message={t('notifications.inexact')}
            action={{
              label: t('common:actions.openSettings'),
              onPress: () => opening.run(() => notifications.openAlarmSettings()),
            }}
            style={styles.banner}
          />
        ) : null}
        {hasScheduleFailed ? (
          <Banner
            tone="missing"
            message={t('notifications.failed')}
            action={{
              label: t('common:actions.retry'),
              onPress: () => dispatch(reconcileNotifications()),
            }}
            style={styles.banner}
          />
        ) : null}
      </Card>
      <ErrorBanner error={opening.error} />
    </>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
