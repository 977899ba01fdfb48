import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { useErrorToast, useServices, useToast } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { Button, FindItemButton } from '../../widgets';

/** Find item on a missing row, Undo on a manual find, and nothing on any other row. */
export const ResultAction = ({ result: { category, epc, foundManually }, sessionId, scope }) => {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { resultRepository } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  const undoFind = () =>
    resultRepository
      .undoFound(sessionId, epc)
      .then(() => showToast(t('manualFindUndone')), showError);

  if (category === CATEGORY.MISSING) {
    return (
      <FindItemButton
        onPress={() => navigation.navigate(ROUTE.FIND_ITEM, { sessionId, epc, scope })}
      />
    );
  }
  return foundManually ? (
    <Button isCompact variant="secondary" label={t('common:actions.undo')} onPress={undoFind} />
  ) : null;
};
