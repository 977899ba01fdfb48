import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

/**
 * Keeps the page open while `hasChanges`, until the user confirms in a `DiscardChangesSheet` that
 * has `sheetProps`. Call `allowClose()` before closing the page after a save.
 */
export const useDiscardGuard = hasChanges => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isCloseAllowedRef = useRef(false);

  useEffect(() => {
    if (!hasChanges) return undefined;
    return navigation.addListener('beforeRemove', event => {
      // A covered page cannot show its sheet.
      if (isCloseAllowedRef.current || !navigation.isFocused()) return;
      event.preventDefault();
      setBlockedAction(event.data.action);
    });
  }, [hasChanges, navigation]);

  return {
    allowClose: () => {
      isCloseAllowedRef.current = true;
    },
    sheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onDiscard: () => navigation.dispatch(blockedAction),
    },
  };
};
