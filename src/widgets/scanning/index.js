export const OpenSessionCard = () => null;
export const DeleteSessionSheet = () => null;
