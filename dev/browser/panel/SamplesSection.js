export const SamplesSection = () => null;
