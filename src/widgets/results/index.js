export const FoundShareChart = () => null;
