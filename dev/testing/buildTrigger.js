/** Returns a trigger for `notifications.replaceTriggers`, due in two minutes. */
export const buildTrigger = overrides => ({
  id: 'trigger-1',
  timestamp: Date.now() + 120000,
  repeat: 'once',
  title: 'Gold showroom',
  body: 'Whole file',
  data: { listId: 'list-1', filter: null },
  ...overrides,
});
