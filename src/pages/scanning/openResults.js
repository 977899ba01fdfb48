import { ROUTE } from '../../navigation/routes';

/** Replaces the Scan session page, and also the outdated Results that a recount was started from. */
export const openResults = (navigation, sessionId) => {
  const earlierRoutes = navigation
    .getState()
    .routes.filter(({ name }) => name !== ROUTE.SCAN_SESSION && name !== ROUTE.RESULTS);
  navigation.reset({
    index: earlierRoutes.length,
    routes: [...earlierRoutes, { name: ROUTE.RESULTS, params: { sessionId } }],
  });
};
