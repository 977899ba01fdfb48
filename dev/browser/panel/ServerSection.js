export const ServerSection = () => null;
