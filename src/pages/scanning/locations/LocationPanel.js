import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExpectedCount, getFoundPercent } from '../../../domain/classification';
import { findCurrentStep, getStepPercent, isStepDone } from '../../../domain/locationProgress';
import {
  useAnnouncement,
  useDisclosure,
  useFormatters,
  useIsNarrowScreen,
  useMaxLabelFontScale,
} from '../../../hooks';
import { createStylesHook, RADIUS } from '../../../theme';
import { Icon, ProgressBar, ProgressRing, Touchable, Typography } from '../../../widgets';
import { FittedNumber } from '../FittedNumber';
import { ScanStatus } from '../ScanStatus';
import { LocationPicker } from './LocationPicker';
import { useLocationName } from './useLocationName';

const RING_SIZE = 116;
const NARROW_RING_SIZE = 96;
const MAX_LARGE_NAME_LENGTH = 10;
const NARROW_MAX_LARGE_NAME_LENGTH = 7;

const StepRing = ({ step }) => {
  const { t } = useTranslation('locations');
  const { formatNumber } = useFormatters();
  const size = useIsNarrowScreen() ? NARROW_RING_SIZE : RING_SIZE;
  const { foundCount: found, expectedCount: expected } = step;

  return (
    <ProgressRing
      percent={getStepPercent(step)}
      size={size}
      strokeWidth={size / 11}
      color="panelMatched"
      trackColor="panelTrack"
    >
      <View
        accessible
        role="img"
        aria-label={t('scanning:foundOfExpected', { found, expected })}
        style={{ width: size * 0.68 }}
      >
        <FittedNumber
          variant="title"
          maxFontScale={1}
          color="onPanel"
          align="center"
          text={formatNumber(found)}
        />
        <Typography
          variant="caption"
          color="onPanelMuted"
          align="center"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('panel.ofExpected', { value: expected })}
        </Typography>
      </View>
    </ProgressRing>
  );
};

const CheckProgress = ({ counts }) => {
  const { t } = useTranslation('locations');
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <View style={styles.footerText}>
        <Typography variant="caption" color="onPanelMuted" style={styles.name}>
          {t('panel.wholeCheck')}
        </Typography>
        <Typography variant="caption" color="onPanelMuted">
          {t('panel.position', { index: counts.matched, total: getExpectedCount(counts) })}
        </Typography>
      </View>
      <ProgressBar
        fraction={getFoundPercent(counts) / 100}
        label={t('panel.wholeCheck')}
        color="panelMatched"
        trackColor="panelTrack"
      />
    </View>
  );
};

/** The location that is being counted, its progress, and that of the whole check. */
export const LocationPanel = ({ snapshot }) => {
  const { t } = useTranslation('locations');
  const styles = useStyles();
  const maxFontScale = useMaxLabelFontScale();
  const maxLargeNameLength = useIsNarrowScreen()
    ? NARROW_MAX_LARGE_NAME_LENGTH
    : MAX_LARGE_NAME_LENGTH;
  const picker = useDisclosure();
  const { session, locationSteps, readRate } = snapshot;
  const step = findCurrentStep(snapshot);
  const name = useLocationName()(step.location);
  const isDone = isStepDone(step);
  const position = { index: locationSteps.indexOf(step) + 1, total: locationSteps.length };
  useAnnouncement(t(isDone ? 'panel.doneAnnouncement' : 'panel.announcement', { name }));

  return (
    <View style={styles.panel}>
      <View style={styles.body}>
        <StepRing step={step} />
        <View style={styles.summary}>
          <Typography
            variant="caption"
            color={isDone ? 'panelMatched' : 'onPanelMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(isDone ? 'panel.done' : 'panel.counting')} · {t('panel.position', position)}
          </Typography>
          <Touchable
            aria-label={t('picker.open', { name })}
            onPress={picker.open}
            style={styles.pickerButton}
          >
            <Typography
              variant={name.length > maxLargeNameLength ? 'heading' : 'title'}
              color="onPanel"
              numberOfLines={3}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.name}
            >
              {name}
            </Typography>
            <Icon name="chevron-down" color="onPanelMuted" />
          </Touchable>
          <ScanStatus status={session.status} readRate={readRate} />
        </View>
      </View>
      <CheckProgress counts={session.counts} />
      <LocationPicker snapshot={snapshot} isOpen={picker.isOpen} onClose={picker.close} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  panel: { borderRadius: RADIUS.CARD, backgroundColor: colors.panel },
  body: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16, paddingBottom: 14 },
  summary: { flex: 1 },
  pickerButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: 4,
  },
  name: { flexShrink: 1 },
  footer: {
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 14,
    borderTopWidth: 1,
    borderColor: colors.panelTrack,
  },
  footerText: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 12,
  },
}));
