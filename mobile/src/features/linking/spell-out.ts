/** For screen readers, which would otherwise try to say a code as a word. */
export function spellOut(code: string): string {
  return Array.from(code).join(' ');
}
