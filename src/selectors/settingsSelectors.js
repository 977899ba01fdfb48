export const selectSettings = state => state.settings;

export const selectLanguage = ({ settings }) => settings.language ?? settings.deviceLanguage;

export const selectIsByLocation = (state, listId) =>
  state.listSettings.isByLocationByListId[listId] ?? false;
