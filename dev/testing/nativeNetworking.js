/**
 * Replaces Node's network globals with React Native's XMLHttpRequest, WebSocket, AbortController
 * and URL. Import this file before axios, which chooses its adapter when it loads.
 */
import 'react-native/Libraries/Core/setUpXHR';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const emitResponse = (requestId, body) => {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(body)]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
};

/** Makes the Networking native module answer each request with the JSON of `getBody(url)`. */
export const mockResponses = getBody => {
  const { sendRequest } = NativeModules.Networking;
  const scheduleResponse = (requestId, url) =>
    setTimeout(() => emitResponse(requestId, getBody(url)), 0);

  // The request ID comes from JavaScript on Android, and from the native module on iOS.
  sendRequest.mockImplementation(
    Platform.select({
      android: (method, url, requestId) => scheduleResponse(requestId, url),
      ios: ({ url }, onRequestCreated) => {
        const requestId = sendRequest.mock.calls.length;
        onRequestCreated(requestId);
        scheduleResponse(requestId, url);
      },
    })
  );
};
