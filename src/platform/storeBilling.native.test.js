// No test compiles the Kotlin and Swift modules, so these compare the adapter with their source.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import '../../dev/testing/nativeModules';
import * as englishStrings from '../localization/en';
import { CANCELLED_CODE } from '../tasks';
import { payments } from './payments';

const { StoreBilling } = NativeModules;

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/tallywave/app/billing';

const SOURCE_FORMAT = Platform.select({
  android: {
    files: ['StoreBillingModule.kt', 'BillingConversions.kt'].map(
      fileName => `${KOTLIN_DIRECTORY}/${fileName}`
    ),
    methodPattern: /@ReactMethod\s+fun (\w+)\((.*?)promise: Promise/g,
    fieldPattern: /put\w+\("(\w+)"/g,
    errorCodePattern: /(?:-> |reject\()"(\w+)"/g,
  },
  ios: {
    files: ['ios/Tallywave/StoreBilling.m', 'ios/Tallywave/StoreBilling.swift'],
    methodPattern: /RCT_EXTERN_METHOD\((\w+)([^]*?):\(RCTPromiseResolveBlock/g,
    fieldPattern: /"(\w+)": /g,
    errorCodePattern: /(?:return |reject\()"(\w+)"/g,
  },
});

const source = SOURCE_FORMAT.files
  .map(file => readFileSync(path.join(__dirname, '../..', file), 'utf8'))
  .join('\n');

const listMatches = pattern => [...source.matchAll(pattern)].map(([, name]) => name);

/** Mocks the exported methods only, and returns each one's parameter count by its name. */
const mockExportedMethods = () => {
  const fields = Object.fromEntries(listMatches(SOURCE_FORMAT.fieldPattern).map(name => [name, 1]));
  const record = { ...fields, productId: 'tallywave_yearly' };
  const parameterCounts = {};
  for (const [, name, parameters] of source.matchAll(SOURCE_FORMAT.methodPattern)) {
    parameterCounts[name] = parameters.split(':').length - 1;
    StoreBilling[name] = jest.fn(async () => (name.startsWith('get') ? [record] : record));
  }
  return parameterCounts;
};

it('calls each exported method, with its number of arguments', async () => {
  const parameterCounts = mockExportedMethods();

  await payments.getPlans();
  await payments.finishPurchase(await payments.purchase('yearly', { accountId: 'account-1' }));
  await payments.restore();

  const argumentCounts = Object.keys(parameterCounts).map(name => [
    name,
    StoreBilling[name].mock.lastCall?.length,
  ]);
  expect(Object.fromEntries(argumentCounts)).toEqual(parameterCounts);
});

it('gets every field of a plan from the module', async () => {
  mockExportedMethods();

  expect(await payments.getPlans()).toEqual([{ id: 'yearly', displayPrice: 1, price: 1 }]);
});

it('gets every field of a purchase from the module', async () => {
  mockExportedMethods();

  const { purchases } = await payments.getStatus();

  expect(purchases).toMatchObject([{ id: 1, token: 1, isFinished: 1, status: 'pending' }]);
});

it("listens to the module's event", () => {
  const [eventName] = listMatches(/changed_?event = "(\w+)"/gi);
  const listener = jest.fn();
  const unsubscribe = payments.onChange(listener);

  DeviceEventEmitter.emit(eventName);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([...new Set(listMatches(SOURCE_FORMAT.errorCodePattern))])('can explain %s', code => {
  expect([CANCELLED_CODE, ...Object.keys(englishStrings.subscription.errors)]).toContain(code);
});
