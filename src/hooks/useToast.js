import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Pass `isRaised` for a toast that shows over a tab with a footer.
 *
 * @returns {(message: string, options?: {
 *   isError?: boolean,
 *   isRaised?: boolean,
 *   action?: { label: string, onPress: () => void },
 * }) => void}
 */
export const useToast = () => useContext(ToastContext);
