import WebSocket from 'ws';

// Node 20 has no global WebSocket. Unlike a phone's, this one throws an unhandled `error` event.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};
