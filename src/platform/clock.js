import { onForeground } from './appState';

export const clock = {
  getTime: () => Date.now(),
  onChange: onForeground,
};
