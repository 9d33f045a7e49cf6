import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {difference, pickBy} from 'lodash-es';
import {run} from './command';
import {packageDir, requireFromApp} from './paths';

interface LinkedLibraries {
  dependencies: Record<string, {platforms: Record<string, unknown>}>;
}

const has = (name: string, path: string) =>
  existsSync(join(packageDir(name), path));

export const nativeDependencies = (): string[] =>
  Object.keys(requireFromApp('./package.json').dependencies).filter(name =>
    has(name, 'android'),
  );

const ask = async <Reply>(
  name: string,
  bin: string,
  ...args: string[]
): Promise<Reply> =>
  JSON.parse(
    await run(process.execPath, [join(packageDir(name), bin), ...args]),
  );

const askExpo = <Reply>(command: string, platform: string) =>
  ask<Reply>(
    'expo',
    'bin/autolinking',
    command,
    '--json',
    '--platform',
    platform,
  );

/** Gradle and CocoaPods go by Expo's list of libraries, and React Native's own tools by theirs. */
export async function checkAutolinking(): Promise<string> {
  const wanted = nativeDependencies();
  const community = await ask<LinkedLibraries>(
    'react-native',
    'cli.js',
    'config',
  );
  for (const platform of ['android', 'ios']) {
    const {modules} = await askExpo<{modules: {packageName: string}[]}>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    );
    for (const {dependencies} of [
      community,
      await askExpo<LinkedLibraries>('react-native-config', platform),
    ]) {
      const unlinked = difference(
        wanted,
        modules.map(module => module.packageName),
        Object.keys(
          pickBy(dependencies, library => library.platforms[platform]),
        ),
      );
      assert(
        unlinked.length === 0,
        `Not linked on ${platform}: ${unlinked.join(', ')}`,
      );
    }
  }
  return `${wanted.length} libraries on both systems`;
}

export async function checkCodegen(scratch: string): Promise<string> {
  const specs: string[] = nativeDependencies().flatMap(
    name =>
      requireFromApp(join(packageDir(name), 'package.json')).codegenConfig
        ?.name ?? [],
  );
  for (const platform of ['android', 'ios']) {
    const output = join(scratch, platform);
    await run(
      process.execPath,
      [
        join(
          packageDir('react-native'),
          'scripts/generate-codegen-artifacts.js',
        ),
        ...['--path', '.', '--targetPlatform', platform],
        ...['--outputPath', output, '--forceOutputPath'],
      ],
      {TMPDIR: scratch},
    );
    const written = readdirSync(output, {recursive: true}).join();
    for (const spec of specs) {
      assert(
        written.includes(spec),
        `Codegen wrote no ${spec} for ${platform}`,
      );
    }
  }
  return `${specs.length} specs on both systems`;
}
