import type { Socket, SocketListeners } from './types';

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.addEventListener('open', listeners.onOpen);
  socket.addEventListener('message', (event) => listeners.onMessage(String(event.data)));
  socket.addEventListener('close', (event) => listeners.onClose(event.code));
  return socket;
}
