import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { READER_MODELS } from '../../../bluetooth';
import { createStylesHook, RADIUS } from '../../../theme';
import { Button, Card, Page, PageHeader, SegmentedControl, Typography } from '../../../widgets';
import { GuideIllustration } from '../illustrations/GuideIllustration';
import { TOPIC_IDS } from './topics';

const MODEL_OPTIONS = Object.entries(READER_MODELS).map(([value, { name }]) => ({
  value,
  label: name,
}));

const GuideStep = ({ marker, title, text }) => {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.marker}>
        <Typography variant="captionStrong" color="accent" align="center">
          {marker}
        </Typography>
      </View>
      <View style={styles.stepText}>
        <Typography role="heading" aria-level={2} variant="bodyStrong">
          {title}
        </Typography>
        <Typography color="textMuted">{text}</Typography>
      </View>
    </View>
  );
};

export const GuideTopic = ({ topicId, language }) => {
  const { t } = useTranslation('guide', { lng: language });
  const navigation = useNavigation();
  const [modelId, setModelId] = useState(MODEL_OPTIONS[0].value);
  const topicNumber = TOPIC_IDS.indexOf(topicId) + 1;
  const nextTopicId = TOPIC_IDS[topicNumber];
  const dependsOnModel = topicId === 'connect';
  const steps = t(`${topicId}.${dependsOnModel ? modelId : 'steps'}`, { returnObjects: true });

  return (
    <Page
      header={
        <PageHeader
          title={t(`${topicId}.title`)}
          subtitle={t('position', { topicNumber, topicCount: TOPIC_IDS.length })}
        />
      }
      primaryAction={
        nextTopicId ? (
          <Button
            label={t('next', { title: t(`${nextTopicId}.title`) })}
            onPress={() => navigation.setParams({ topicId: nextTopicId })}
          />
        ) : (
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <Card hasRows>
        <GuideIllustration topicId={topicId} />
      </Card>
      {dependsOnModel ? (
        <SegmentedControl
          label={t('model')}
          options={MODEL_OPTIONS}
          value={modelId}
          onChange={setModelId}
        />
      ) : null}
      <Card hasRows>
        {Object.entries(steps).map(([stepId, step], index) => (
          <GuideStep
            key={stepId}
            marker={topicId === 'troubleshooting' ? '?' : t('stepNumber', { value: index + 1 })}
            {...step}
          />
        ))}
      </Card>
    </Page>
  );
};

const useStyles = createStylesHook(colors => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14 },
  marker: {
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADIUS.PILL,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1, gap: 2, paddingTop: 2 },
}));
