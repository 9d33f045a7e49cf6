import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join, parse} from 'node:path';
import {APP_SCHEME, LOCALES} from '@companion/core';
import {difference} from 'lodash-es';
import {nativeDependencies} from './linking';
import {ANDROID_MAIN, packageDir} from './paths';
import {readXml} from './xml';

const RES = join(ANDROID_MAIN, 'res');
const MANIFEST = 'AndroidManifest.xml';

const filesIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'});

const permissionsIn = (manifest: string) =>
  readXml(manifest)
    .filter(({tag}) => tag === 'uses-permission')
    .map(({attributes}) => attributes['android:name']);

/** The names, such as `@color/page`, that a file under res/ gives. */
function definedBy(file: string): string[] {
  const {dir, name} = parse(file);
  const [type] = dir.split('-');
  return type === 'values'
    ? readXml(join(RES, file)).map(
        ({tag, attributes}) => `@${tag}/${attributes.name}`,
      )
    : [`@${type}/${name}`];
}

function checkResources() {
  const files = filesIn(RES);
  const used = [`../${MANIFEST}`, ...files]
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => readXml(join(RES, file)))
    .flatMap(({attributes, text}) => [...Object.values(attributes), text])
    .filter(value => /^@\w+\//.test(value));
  const missing = difference(used, files.flatMap(definedBy));
  assert(
    missing.length === 0,
    `No such Android resource: ${missing.join(', ')}`,
  );

  const names = files.filter(file =>
    definedBy(file).includes('@string/app_name'),
  );
  assert(names.length === LOCALES.length, 'app_name is not in every language');
}

export function checkAndroidProject(): string {
  checkResources();

  const manifest = readXml(join(ANDROID_MAIN, MANIFEST)).map(
    ({attributes}) => attributes,
  );
  assert(
    manifest.some(element => element['android:scheme'] === APP_SCHEME),
    `${MANIFEST} does not take ${APP_SCHEME}:// links`,
  );

  const gradle = readFileSync(join(ANDROID_MAIN, '../../build.gradle'), 'utf8');
  const namespace = /namespace "(.+)"/.exec(gradle)?.[1];
  for (const {'android:name': name} of manifest) {
    if (name?.startsWith('.')) {
      const source = `java/${(namespace + name).replaceAll('.', '/')}.kt`;
      assert(
        existsSync(join(ANDROID_MAIN, source)),
        `${MANIFEST} needs ${source}`,
      );
    }
  }

  const decided = permissionsIn(join(ANDROID_MAIN, MANIFEST));
  for (const name of nativeDependencies()) {
    const theirs = join(packageDir(name), 'android/src/main', MANIFEST);
    const added = existsSync(theirs)
      ? difference(permissionsIn(theirs), decided)
      : [];
    assert(
      added.length === 0,
      `${name} brings ${added.join(', ')}. Declare or remove it in ${MANIFEST}.`,
    );
  }
  return 'manifest, resources and permissions agree';
}
