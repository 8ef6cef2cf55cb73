import { comesUp, freePort, startExpo } from '../../scripts/processes.ts';

/**
 * Serves the preview on a free port, unless PREVIEW_URL names one that is running. It has no server
 * of its own: each page is given one with `?api=`.
 */
export async function startPreview() {
  const running = process.env.PREVIEW_URL;
  if (running) return { url: running, stop: () => undefined };

  const port = await freePort();
  const url = `http://localhost:${port}`;
  const metro = startExpo(
    'preview',
    { port, apiUrl: '' },
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exited = new AbortController();
  metro.on('exit', () => exited.abort());

  if (!(await comesUp(url, exited.signal))) throw new Error('The preview did not start.');
  return { url, stop: () => void metro.kill() };
}
