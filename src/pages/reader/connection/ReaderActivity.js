import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../../theme';
import { EmptyState } from '../../../widgets';
import { ReaderIllustration } from '../illustrations/ReaderIllustration';

/** Fills the page while the phone searches for a reader or connects to one. */
export const ReaderActivity = ({ title, message }) => {
  const { colors } = useTheme();
  return (
    <EmptyState illustration={<ReaderIllustration isActive />} title={title} message={message}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </EmptyState>
  );
};
