import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { buildShortMessage } from '../../exporter';
import { useAsyncAction, useAsyncData, useErrorToast, useServices, useToast } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { createStylesHook, PAGE_MARGIN, RADIUS } from '../../theme';
import {
  BottomSheet,
  Card,
  ErrorBanner,
  IconTile,
  ListRow,
  LoadingState,
  Typography,
} from '../../widgets';

const MessagePreview = ({ message }) => {
  const styles = useStyles();
  if (message.error) return <ErrorBanner error={message.error} />;
  if (!message.data) return <LoadingState />;

  return (
    <View testID="short-message" style={styles.preview}>
      {message.data.map(({ text, isStrong }, index) => (
        // eslint-disable-next-line react/no-array-index-key -- Two items can have equal lines.
        <Typography key={index} variant={isStrong ? 'captionStrong' : 'caption'}>
          {text}
        </Typography>
      ))}
    </View>
  );
};

/** Mounts with the open sheet, so that Results does not build a message that nobody reads. */
const ShareOptions = ({ source, onChoose }) => {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const message = useAsyncData(
    useCallback(options => buildShortMessage(source, options), [source])
  );

  const options = [
    { name: 'message', icon: 'message-text-outline', tone: 'matched', isDisabled: !message.data },
    { name: 'report', icon: 'file-table-outline', tone: 'extra' },
    { name: 'counts', icon: 'file-replace-outline', tone: 'warning' },
  ];

  return (
    <>
      <ScrollView style={styles.previewArea}>
        <MessagePreview message={message} />
      </ScrollView>
      <ScrollView style={styles.options}>
        <Card hasRows>
          {options.map(({ name, icon, tone, isDisabled }) => (
            <ListRow
              key={name}
              aria-label={t(`share.${name}.label`)}
              leading={<IconTile name={icon} tone={tone} />}
              title={t(`share.${name}.label`)}
              subtitle={t(`share.${name}.description`)}
              isDisabled={isDisabled}
              onPress={() => onChoose(name, message.data)}
            />
          ))}
        </Card>
      </ScrollView>
    </>
  );
};

/** Offers the ways to share the results of a finished session. */
export const ShareSheet = ({ source, isOpen, onClose, onShareReport }) => {
  const { t } = useTranslation('results');
  const { share } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const sharing = useAsyncAction();

  const shareMessage = async lines => {
    const isShared = await share.shareText(lines.map(({ text }) => text).join('\n'));
    if (isShared) showToast(t('share:done'));
  };

  const handlersByOption = {
    message: lines => sharing.run(() => shareMessage(lines).catch(showError)),
    report: onShareReport,
    counts: () => navigation.navigate(ROUTE.COUNT_FILE, { sessionId: source.session.id }),
  };

  const chooseOption = (name, lines) => {
    onClose();
    handlersByOption[name](lines);
  };

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('share.title')} isScrollable={false}>
      <ShareOptions source={source} onChoose={chooseOption} />
    </BottomSheet>
  );
};

const useStyles = createStylesHook(colors => ({
  // A long message scrolls, so that the options stay in view. With large text, they scroll too.
  previewArea: {
    flexShrink: 1000,
    minHeight: 96,
    marginHorizontal: PAGE_MARGIN,
    borderRadius: RADIUS.CARD,
    backgroundColor: colors.surfaceAlt,
  },
  preview: { gap: 2, padding: 14 },
  options: { marginHorizontal: PAGE_MARGIN },
}));
