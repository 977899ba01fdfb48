import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_OPTIONS } from '../../../localization';
import { ROUTE } from '../../../navigation/routes';
import { Card, Page, PageHeader, SegmentedControl, Touchable, Typography } from '../../../widgets';
import { GuideIllustration } from '../illustrations/GuideIllustration';
import { TOPIC_IDS } from './topics';

export const GuideContents = ({ language }) => {
  const { t } = useTranslation('guide', { lng: language });
  const navigation = useNavigation();
  const { params } = useRoute();

  return (
    <Page header={<PageHeader title={t('title')} subtitle={t('subtitle')} />}>
      <SegmentedControl
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={newLanguage => navigation.setParams({ language: newLanguage })}
      />
      <View style={styles.grid}>
        {TOPIC_IDS.map(topicId => (
          <Touchable
            key={topicId}
            onPress={() => navigation.push(ROUTE.GUIDE, { ...params, topicId })}
            style={styles.cell}
          >
            <Card hasRows style={styles.card}>
              <GuideIllustration topicId={topicId} />
              <View style={styles.caption}>
                <Typography variant="bodyStrong">{t(`${topicId}.title`)}</Typography>
                <Typography variant="caption" color="textMuted">
                  {t(`${topicId}.summary`)}
                </Typography>
              </View>
            </Card>
          </Touchable>
        ))}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
  caption: { gap: 2, padding: 12 },
});
