import { useFormatters } from '../../hooks';
import { Banner } from './Banner';

/** Shows `error` in the user's words. It renders nothing without one. */
export const ErrorBanner = ({ error, ...bannerProps }) => {
  const { formatError } = useFormatters();
  if (!error) return null;

  return (
    <Banner
      role="alert"
      aria-live="polite"
      tone="missing"
      message={formatError(error)}
      {...bannerProps}
    />
  );
};
