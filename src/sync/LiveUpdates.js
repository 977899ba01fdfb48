/**
 * Holds the socket on which the server announces changes. `onChange` is also called when a working
 * socket closes, because the next sync then reconnects or learns that the token was revoked.
 */
export class LiveUpdates {
  #options;
  #socket = null;

  constructor({ apiBaseUrl, getToken, onChange }) {
    this.#options = { apiBaseUrl, getToken, onChange };
  }

  connect() {
    if (this.#socket) return;
    const { apiBaseUrl, getToken, onChange } = this.#options;
    const socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    let isAuthenticated = false;
    // A token in the URL would appear in access logs.
    socket.onopen = () => socket.send(getToken());
    socket.onmessage = () => {
      isAuthenticated = true;
      onChange();
    };
    socket.onclose = () => {
      this.#socket = null;
      if (isAuthenticated) onChange();
    };
    this.#socket = socket;
  }

  disconnect() {
    if (!this.#socket) return;
    Object.assign(this.#socket, { onopen: null, onmessage: null, onclose: null }).close();
    this.#socket = null;
  }
}
