import { useAnnouncement, useFormatters } from '../../hooks';
import { Banner } from './Banner';

/** Shows `error` in the user's words. It renders nothing without one. */
export const ErrorBanner = ({ error, ...bannerProps }) => {
  const { formatError } = useFormatters();
  const message = error && formatError(error);
  useAnnouncement(message);
  if (!message) return null;

  return <Banner role="alert" tone="missing" message={message} {...bannerProps} />;
};
