export const selectSettings = state => state.settings;

export const selectLanguage = ({ settings }) => settings.language ?? settings.deviceLanguage;
