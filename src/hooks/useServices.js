import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services of the current sign-in: the object that thunks also receive. */
export const useServices = () => useContext(ServicesContext);
