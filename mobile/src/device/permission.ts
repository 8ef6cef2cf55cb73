/** `askable`: the system will still show its question. `blocked`: only Settings can change it. */
export type Permission = 'granted' | 'askable' | 'blocked';

export function toPermission(response: { granted: boolean; canAskAgain: boolean }): Permission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'askable' : 'blocked';
}
