import {join} from 'node:path';
import {config} from 'dotenv';
import {parseSettings, type Settings} from '../../app/src/device/parseSettings';
import {APP} from './paths';

/** What react-native-dotenv reads for a release. The first to give a value wins. */
const FILES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
];

export function readAppSettings(kind: {release: boolean}): Settings {
  config({path: FILES.map(name => join(APP, name)), quiet: true});
  return parseSettings(process.env, kind);
}
