import closeWithGrace from 'close-with-grace';

const SHUTDOWN_LIMIT_MS = 15_000;
const NPM_CHECK_MS = 200;
const PARENT = process.ppid;

/** npm passes a signal only to its shell, and dash ends without passing it on. */
const npmWasStopped = () =>
  process.ppid !== PARENT &&
  /^(start|companion|npx)$/.test(process.env.npm_lifecycle_event ?? '');

export function closeOnSignal(running: {close(): Promise<void>}) {
  const shutdown = closeWithGrace({delay: SHUTDOWN_LIMIT_MS}, async ({err}) => {
    clearInterval(npmCheck);
    if (err) {
      console.error(err.stack);
    }
    await running.close();
  });
  const npmCheck = setInterval(() => {
    if (npmWasStopped()) {
      shutdown.close();
    }
  }, NPM_CHECK_MS);
}
