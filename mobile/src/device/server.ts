export interface Server {
  /** Without a trailing slash. */
  url: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  WebSocket: new (url: string) => WebSocket;
}
