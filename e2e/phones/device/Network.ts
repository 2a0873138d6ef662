import { once } from 'node:events';

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** The phone's way to the server, which is the only host that it can reach. */
export class Network {
  /** Requests to an address that matches are never answered. */
  stalled?: RegExp;
  /** Requests to an address that matches lose their connection. */
  broken?: RegExp;
  onChange?: (online: boolean) => void;
  /** How many requests the server has yet to answer. */
  awaited = 0;
  private online = true;
  private connections = new AbortController();

  constructor(readonly serverUrl: string) {}

  /** Aborts when what is connected now gets cut off. */
  get lost(): AbortSignal {
    return this.connections.signal;
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (!online) this.dropConnections();
    this.onChange?.(online);
  }

  dropConnections(): void {
    this.connections.abort();
    this.connections = new AbortController();
  }

  reaches(url: string): boolean {
    return this.online && new URL(url).host === new URL(this.serverUrl).host && !this.broken?.test(url);
  }

  async send(url: string, request: RequestInit & { signal: AbortSignal }): Promise<Answer> {
    if (!this.reaches(url)) throw new Error('The network connection was lost.');
    const signal = AbortSignal.any([request.signal, this.lost]);
    if (this.stalled?.test(url)) await once(signal, 'abort');
    this.awaited++;
    try {
      const response = await fetch(url, { ...request, signal });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    } finally {
      this.awaited--;
    }
  }
}
