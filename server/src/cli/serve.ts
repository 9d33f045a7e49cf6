import closeWithGrace from 'close-with-grace';
import {startServer} from '../server';
import {readServerSettings} from '../settings';

const SHUTDOWN_LIMIT_MS = 15_000;

export const closeOnSignal = (running: {close(): Promise<void>}) =>
  closeWithGrace({delay: SHUTDOWN_LIMIT_MS}, async ({err}) => {
    if (err) {
      console.error(err.stack);
    }
    await running.close();
  });

export async function serve() {
  closeOnSignal(await startServer(readServerSettings()));
}
