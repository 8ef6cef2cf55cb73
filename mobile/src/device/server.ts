export interface Server {
  /** Without a trailing slash. */
  url: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  WebSocket: new (url: string) => WebSocket;
}

export function serverAt(url: string | undefined): Server {
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building.");
  return { url: url.replace(/\/+$/, ''), fetch, WebSocket };
}
