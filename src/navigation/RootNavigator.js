import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { ImportDraftProvider, useReducedMotion, useServices } from '../hooks';
import { ActivityEventPage } from '../pages/activity/ActivityEventPage';
import { ActivityPage } from '../pages/activity/ActivityPage';
import { DeleteAccountPage } from '../pages/auth/DeleteAccountPage';
import { ResetPasswordPage } from '../pages/auth/ResetPasswordPage';
import { SignInPage } from '../pages/auth/SignInPage';
import { SignUpPage } from '../pages/auth/SignUpPage';
import { CountFilePage } from '../pages/counts/CountFilePage';
import { ColumnMappingPage } from '../pages/import/ColumnMappingPage';
import { ImportPage } from '../pages/import/ImportPage';
import { ImportIssuesPage } from '../pages/import/ImportIssuesPage';
import { ItemPage } from '../pages/item/ItemPage';
import { ListDetailPage } from '../pages/lists/ListDetailPage';
import { FindItemPage } from '../pages/reader/FindItemPage';
import { FindTagPage } from '../pages/reader/FindTagPage';
import { GuidePage } from '../pages/reader/GuidePage';
import { ReaderPage } from '../pages/reader/ReaderPage';
import { ReminderFormPage } from '../pages/reminders/ReminderFormPage';
import { ResultsPage } from '../pages/results/ResultsPage';
import { LiveTagsPage } from '../pages/scanning/LiveTagsPage';
import { ScanSessionPage } from '../pages/scanning/ScanSessionPage';
import { SubscriptionPage } from '../pages/subscription/SubscriptionPage';
import { useTheme } from '../theme';
import { SheetHost, ToastProvider } from '../widgets';
import { ROUTE } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const SIGNED_OUT_PAGES = {
  [ROUTE.SIGN_IN]: SignInPage,
  [ROUTE.SIGN_UP]: SignUpPage,
  [ROUTE.RESET_PASSWORD]: ResetPasswordPage,
};

const SIGNED_IN_PAGES = {
  [ROUTE.TABS]: TabNavigator,
  [ROUTE.IMPORT]: ImportPage,
  [ROUTE.COLUMN_MAPPING]: ColumnMappingPage,
  [ROUTE.IMPORT_ISSUES]: ImportIssuesPage,
  [ROUTE.LIST_DETAIL]: ListDetailPage,
  [ROUTE.ITEM]: ItemPage,
  [ROUTE.READER]: ReaderPage,
  [ROUTE.GUIDE]: GuidePage,
  [ROUTE.SCAN_SESSION]: ScanSessionPage,
  [ROUTE.LIVE_TAGS]: LiveTagsPage,
  [ROUTE.RESULTS]: ResultsPage,
  [ROUTE.COUNT_FILE]: CountFilePage,
  [ROUTE.FIND_ITEM]: FindItemPage,
  [ROUTE.FIND_TAG]: FindTagPage,
  [ROUTE.ACTIVITY]: ActivityPage,
  [ROUTE.ACTIVITY_EVENT]: ActivityEventPage,
  [ROUTE.REMINDER_FORM]: ReminderFormPage,
  [ROUTE.SUBSCRIPTION]: SubscriptionPage,
  [ROUTE.DELETE_ACCOUNT]: DeleteAccountPage,
};

export const RootNavigator = () => {
  const { account } = useServices();
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pages = account.id ? SIGNED_IN_PAGES : SIGNED_OUT_PAGES;

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme]
  );

  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ToastProvider>
        <SheetHost>
          <ImportDraftProvider>
            <Stack.Navigator screenOptions={screenOptions}>
              {Object.entries(pages).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </ImportDraftProvider>
        </SheetHost>
      </ToastProvider>
    </NavigationContainer>
  );
};
