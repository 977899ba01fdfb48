import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import {
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  Page,
  PageHeader,
  RadioRow,
  Typography,
} from '../../widgets';

const MAX_LISTED_NAME_COUNT = 5;

const UncoveredBanner = ({ count, names }) => {
  const { t } = useTranslation('sessions');
  const { formatFilterValue } = useFormatters();
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map(formatFilterValue).join(', ');
  const nameText =
    unlistedCount > 0
      ? t('review.uncovered.more', { names: listedNames, value: unlistedCount })
      : listedNames;

  return (
    <Banner
      icon="map-marker-alert"
      title={t('review.uncovered.title', { count })}
      message={t(nameText ? 'review.uncovered.named' : 'review.uncovered.message', {
        count,
        names: nameText,
      })}
    />
  );
};

const Notices = ({ review }) => {
  const { t } = useTranslation('sessions');
  const { session, readPeriod, notedCount, removedCount } = review;

  const renderNotice = (key, icon, count) => (
    <Banner
      icon={icon}
      title={t(`review.${key}.title`, { count })}
      message={t(`review.${key}.message`, { count })}
    />
  );
  const getAgeInDays = () =>
    Math.floor((session.startedAt - readPeriod.firstReadAt) / millisecondsInDay);

  return (
    <>
      {review.isStale ? renderNotice('stale', 'clock-alert-outline', getAgeInDays()) : null}
      {review.isSuperseded ? renderNotice('superseded', 'history') : null}
      {notedCount > 0 ? renderNotice('noted', 'note-text-outline', notedCount) : null}
      {removedCount > 0 ? renderNotice('removed', 'playlist-remove', removedCount) : null}
    </>
  );
};

const RepeatQuestion = ({ count, isCountedAgain, onChange }) => {
  const { t } = useTranslation('sessions');
  const question = t('review.missed.title', { count });

  const renderAnswer = (key, value) => (
    <RadioRow
      title={t(`review.missed.${key}.title`)}
      subtitle={t(`review.missed.${key}.message`, { count })}
      isSelected={isCountedAgain === value}
      onPress={() => onChange(value)}
    />
  );

  return (
    <>
      <Typography role="heading" aria-level={2} variant="heading">
        {question}
      </Typography>
      <Typography color="textMuted">{t('review.missed.question')}</Typography>
      <Card hasRows role="radiogroup" aria-label={question}>
        {renderAnswer('again', true)}
        {renderAnswer('parts', false)}
      </Card>
    </>
  );
};

/**
 * Says what a Recount or Combine is about to do, and asks how its sources relate.
 *
 * @param {object} props
 * @param {import('../../scanning/carrySourcesOver').CarryOverReview} props.review
 */
export const CarryOverReview = ({ review, onConfirm }) => {
  const { t } = useTranslation('sessions');
  const { formatAuditLabel, formatReadPeriod } = useFormatters();
  const [isCountedAgain, setIsCountedAgain] = useState(review.isRepeatLikely);
  const { filter, listName, sourceSessions } = review.session;
  const isRecount = sourceSessions.length === 1;

  return (
    <Page
      header={
        <PageHeader title={t(isRecount ? 'review.recount' : 'combine.title')} subtitle={listName} />
      }
      primaryAction={
        <Button
          label={t('common:actions.continue')}
          onPress={() => onConfirm({ isCountedAgain })}
        />
      }
    >
      <Card hasRows>
        <ListRow
          leading={<IconTile name={isRecount ? 'restart' : 'call-merge'} />}
          title={formatAuditLabel(filter)}
          subtitle={formatReadPeriod(review.readPeriod)}
        />
      </Card>
      {review.uncoveredCount > 0 ? (
        <UncoveredBanner count={review.uncoveredCount} names={review.uncoveredNames} />
      ) : null}
      {review.missedCount > 0 ? (
        <RepeatQuestion
          count={review.missedCount}
          isCountedAgain={isCountedAgain}
          onChange={setIsCountedAgain}
        />
      ) : null}
      <Notices review={review} />
    </Page>
  );
};
