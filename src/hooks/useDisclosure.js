import { useCallback, useState } from 'react';

/** Holds whether a sheet is open. */
export const useDisclosure = () => {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
};
