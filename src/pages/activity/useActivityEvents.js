import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { sortEvents } from '../../domain/activity';
import limits from '../../domain/limits.json';
import { useAsyncAction, useServices } from '../../hooks';
import { selectRecentEvents } from '../../selectors/activitySelectors';

/** Returns the phone's events, followed by the older ones that `loadOlder` has fetched. */
export const useActivityEvents = () => {
  const { activityLog } = useServices();
  const recentEvents = useSelector(selectRecentEvents);
  const loading = useAsyncAction();
  const [fetched, setFetched] = useState({ events: [], hasMore: true });

  const events = useMemo(() => {
    const entries = [...fetched.events, ...recentEvents].map(event => [event.id, event]);
    return sortEvents(new Map(entries).values());
  }, [fetched, recentEvents]);
  const loggedEvents = events.filter(event => event.loggedAt !== null);

  const loadOlder = () =>
    loading.run(async options => {
      const page = await activityLog.fetchEventsBefore(loggedEvents.at(-1), options);
      // New events push the last ones out of the store, which would leave a gap before this page.
      const keptEvents = [];
      for (const event of loggedEvents) {
        keptEvents.push({ ...event, items: await activityLog.loadItems(event) });
      }
      setFetched({ events: [...keptEvents, ...page.events], hasMore: page.hasMore });
    });

  const hasOlder = fetched.hasMore && loggedEvents.length >= limits.recentActivityCount;
  return { events, loadOlder: hasOlder ? loadOlder : null, loading };
};
