import type { Socket, SocketListeners } from '@/device/types';

/** The server side of `/sync/live`. A socket stays connecting until a test accepts it. */
export class FakeLiveServer {
  connectionCount = 0;
  readonly sockets = new Map<SocketListeners, 'connecting' | 'ready'>();

  private readonly isValidToken: (token: string) => boolean;

  constructor(isValidToken: (token: string) => boolean) {
    this.isValidToken = isValidToken;
  }

  acceptSockets() {
    for (const listeners of this.listSockets('connecting')) {
      listeners.onOpen();
    }
  }

  closeSockets(closeCode: number) {
    for (const listeners of new Set(this.sockets.keys())) {
      this.closeSocket(listeners, closeCode);
    }
  }

  openSocket(listeners: SocketListeners): Socket {
    this.connectionCount += 1;
    this.sockets.set(listeners, 'connecting');
    return {
      close: () => this.closeSocket(listeners, 1000),
      send: (data) => {
        if (this.isValidToken(JSON.parse(data).token)) {
          this.sockets.set(listeners, 'ready');
          listeners.onMessage(JSON.stringify({ type: 'ready' }));
        } else {
          this.closeSocket(listeners, 4401);
        }
      },
    };
  }

  publishChange(topic: string) {
    this.sendMessage({ topic, type: 'change' });
  }

  sendMessage(message: object) {
    for (const listeners of this.listSockets('ready')) {
      listeners.onMessage(JSON.stringify(message));
    }
  }

  private closeSocket(listeners: SocketListeners, closeCode: number) {
    if (this.sockets.delete(listeners)) {
      listeners.onClose(closeCode);
    }
  }

  private listSockets(state: 'connecting' | 'ready') {
    return [...this.sockets.keys()].filter((listeners) => this.sockets.get(listeners) === state);
  }
}
