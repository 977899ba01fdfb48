import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * @returns {(message: string, options?: {
 *   isError?: boolean,
 *   action?: { label: string, onPress: () => void },
 * }) => void}
 */
export const useToast = () => useContext(ToastContext);
