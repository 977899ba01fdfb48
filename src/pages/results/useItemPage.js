import { useNavigation } from '@react-navigation/native';

import { ROUTE } from '../../navigation/routes';

/** Returns a function that opens the page of the item of a result row of `session`. */
export const useItemPage = (session, { isEditable = false } = {}) => {
  const navigation = useNavigation();
  return item =>
    navigation.navigate(ROUTE.ITEM, {
      listId: session.listId,
      sessionId: session.id,
      item,
      isEditable,
    });
};
