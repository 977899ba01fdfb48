import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a function that marks a sheet as open until the function that it returns is called. */
export const SheetHostContext = createContext(null);

const IsSheetOpenContext = createContext(false);

export const useIsSheetOpen = () => useContext(IsSheetOpenContext);

/**
 * Draws bottom sheets above `children`, and hides `children` from screen readers meanwhile.
 * Sheets are not native modals: iOS cannot present a modal, the share sheet or the file picker
 * while another modal is closing.
 */
export const SheetHost = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetHostContext value={registerOpenSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          <IsSheetOpenContext value={openSheetCount > 0}>{children}</IsSheetOpenContext>
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});
