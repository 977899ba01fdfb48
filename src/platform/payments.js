import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

import { STORE } from '../domain/entitlement';
import { createPayments } from './createPayments';

const { StoreBilling } = NativeModules;

export const payments = createPayments({
  getStore: () => (Platform.OS === 'ios' ? STORE.APPLE : STORE.GOOGLE),
  billing: StoreBilling,
  onChange: listener => {
    const emitter = new NativeEventEmitter(StoreBilling);
    const eventSubscription = emitter.addListener('storePurchasesChanged', listener);
    return () => eventSubscription.remove();
  },
});
