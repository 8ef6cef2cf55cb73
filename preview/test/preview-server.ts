import { comesUp, freePort, startExpo } from '../../scripts/processes.ts';

/** Serves the preview on a free port, with its phones pointed at `apiUrl`. */
export async function startPreview(apiUrl: string) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const metro = startExpo('preview', { port, apiUrl }, { stdio: ['ignore', 'ignore', 'inherit'] });
  const exited = new AbortController();
  metro.on('exit', () => exited.abort());

  if (!(await comesUp(url, exited.signal))) throw new Error('The preview did not start.');
  return { url, stop: () => void metro.kill() };
}
