import { z } from 'zod';

import type { Network, Socket } from '@/device/types';

import { calculateBackoffMs } from './backoff';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const READY_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 s. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

const messageSchema = z.object({ topic: z.string().optional(), type: z.string() });

type LiveOptions = {
  apiOrigin: string;
  network: Network;
  onChange: (topic: string) => void;
  /** Changes from before this call were not delivered. */
  onReady: () => void;
  onUnauthenticated: () => void;
  token: string;
};

function parseMessage(data: string): undefined | z.infer<typeof messageSchema> {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Keeps a WebSocket to `/sync/live` open while enabled. */
export class LiveConnection {
  private isEnabled = false;
  private readonly options: LiveOptions;
  private retryCount = 0;
  private socket: Socket | undefined;
  /** The timeout for the next message or, without a socket, the backoff before the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LiveOptions) {
    this.options = options;
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.retryCount = 0;
    if (isEnabled) {
      this.openSocket();
    } else {
      this.closeSocket();
    }
  }

  private openSocket(): void {
    const { apiOrigin, network, token } = this.options;
    // A closed socket can still deliver events, which must not affect its successor.
    const socket: Socket = network.openSocket(`${apiOrigin.replace(/^http/, 'ws')}/sync/live`, {
      onClose: (closeCode) => {
        if (this.socket === socket) {
          this.handleClose(closeCode);
        }
      },
      onMessage: (data) => {
        if (this.socket === socket) {
          this.handleMessage(data);
        }
      },
      onOpen: () => {
        if (this.socket === socket) {
          socket.send(JSON.stringify({ token }));
        }
      },
    });
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), READY_TIMEOUT_MS);
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.timer);
    socket?.close();
  }

  private handleClose(closeCode: number | undefined): void {
    if (closeCode === CLOSE_CODE_UNAUTHENTICATED) {
      this.closeSocket();
      this.options.onUnauthenticated();
    } else {
      this.scheduleReconnect();
    }
  }

  private handleMessage(data: string): void {
    this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    const message = parseMessage(data);
    if (message?.type === 'ready') {
      this.retryCount = 0;
      this.options.onReady();
    } else if (message?.type === 'change' && message.topic) {
      this.options.onChange(message.topic);
    }
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.setTimer(() => this.openSocket(), calculateBackoffMs(this.retryCount));
    this.retryCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
