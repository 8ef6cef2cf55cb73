export function createClipboard() {
  const copied: string[] = [];
  return { copied, copy: async (text: string) => void copied.push(text) };
}
