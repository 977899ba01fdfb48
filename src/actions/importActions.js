export const shareTemplateFile = () => async () => {};
