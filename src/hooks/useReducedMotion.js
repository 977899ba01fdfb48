import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

/** Returns whether the system's reduce-motion setting is on. */
export const useReducedMotion = () => useContext(ReducedMotionContext);
