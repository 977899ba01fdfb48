import { useSelector } from 'react-redux';

import { selectLanguage } from '../../selectors/settingsSelectors';
import { GuideContents } from './guide/GuideContents';
import { GuideTopic } from './guide/GuideTopic';

/** The guide has its own language, so that a colleague can read it without changing the app's. */
export const GuidePage = ({ route }) => {
  const appLanguage = useSelector(selectLanguage);
  const { topicId, language = appLanguage } = route.params ?? {};

  return topicId ? (
    <GuideTopic key={topicId} topicId={topicId} language={language} />
  ) : (
    <GuideContents language={language} />
  );
};
