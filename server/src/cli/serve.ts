import {holdsEvent, noEventIn} from '../organiser/storage';
import {startServer} from '../server';
import {readServerSettings} from '../settings';
import {closeOnSignal} from './shutdown';

export async function serve() {
  const settings = readServerSettings();
  const server = await startServer(settings);
  closeOnSignal(server);
  if (!(await holdsEvent(server.backend))) {
    console.error(noEventIn(settings).message);
  }
}
