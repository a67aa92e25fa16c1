import { Writable } from 'node:stream';
import { EXPO_ENV, ROOT } from './steps.mjs';

/** Vite takes the usual port and passes on to the other two, because the three must share one origin. */
export async function dev() {
  const { concurrently } = await import('concurrently');
  const port = Number(process.env.PORT || 3000);
  const [serverPort, metroPort] = [port + 1, port + 2];
  // Each names its own port as it starts, and only Vite's leads to pages that reload.
  const outputStream = new Writable({
    write: (text, _encoding, done) =>
      process.stdout.write(
        String(text).replace(new RegExp(`:(${serverPort}|${metroPort})\\b`, 'g'), `:${port}`),
        done,
      ),
  });
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false backend/src/cli/main.ts',
        env: { PORT: serverPort },
      },
      { name: 'app', command: `expo start mobile --localhost --port ${metroPort}`, env: EXPO_ENV },
      {
        name: 'admin',
        command: `vite admin --host ${process.env.HOST || '127.0.0.1'} --port ${port} --strictPort`,
        env: { DEV_SERVER_PORT: serverPort, DEV_METRO_PORT: metroPort },
      },
    ],
    { cwd: ROOT, outputStream, killOthersOn: ['failure'] },
  );
  // The one that failed has printed why.
  await result.catch(() => (process.exitCode = 1));
}
