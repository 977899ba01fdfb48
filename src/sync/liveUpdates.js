/**
 * Holds the socket on which the server announces changes. `onChange` is also called when a working
 * socket closes, because the next sync then reconnects or learns that the token was revoked.
 */
export const createLiveUpdates = ({ apiBaseUrl, getToken, onChange }) => {
  let socket = null;

  const connect = () => {
    if (socket) return;
    let isAuthenticated = false;
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    // A token in the URL would appear in access logs.
    socket.onopen = () => socket.send(getToken());
    socket.onmessage = () => {
      isAuthenticated = true;
      onChange();
    };
    socket.onclose = () => {
      socket = null;
      if (isAuthenticated) onChange();
    };
  };

  const disconnect = () => {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  };

  return { connect, disconnect };
};
