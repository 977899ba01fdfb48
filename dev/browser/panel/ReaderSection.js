export const ReaderSection = () => null;
