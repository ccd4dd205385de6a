/** Records the sockets that the app opens, so that a test can simulate server events. */
export function createSocketStandIn() {
  const sockets = [];
  return {
    sockets,
    openSocket(url) {
      const socket = {
        url,
        send: jest.fn(),
        close: jest.fn(),
        receiveEvent: (event) => socket.onmessage({ data: JSON.stringify(event) }),
      };
      sockets.push(socket);
      return socket;
    },
  };
}
