import { createEvent } from '../../../src/tasks';

export const createAppState = () => {
  const changeEvent = createEvent();
  document.addEventListener('visibilitychange', () => changeEvent.emit(!document.hidden));
  return { onChange: changeEvent.subscribe, setActive: changeEvent.emit };
};

export const createLocale = () => {
  const changeEvent = createEvent();
  let language = navigator.language.startsWith('my') ? 'my' : 'en';
  return {
    getLanguage: () => language,
    onChange: changeEvent.subscribe,
    setLanguage: nextLanguage => {
      language = nextLanguage;
      changeEvent.emit();
    },
  };
};

/** Follows the browser's offline mode. */
export const createNetwork = () => {
  const changeEvent = createEvent();
  window.addEventListener('online', () => changeEvent.emit(true));
  window.addEventListener('offline', () => changeEvent.emit(false));
  return {
    onChange: listener => {
      queueMicrotask(() => listener(navigator.onLine));
      return changeEvent.subscribe(listener);
    },
  };
};
