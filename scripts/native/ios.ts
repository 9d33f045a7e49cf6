import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {APP_SCHEME, LOCALES} from '@companion/core';
import {trim, xor} from 'lodash-es';
import plist from 'plist';
import {FONTS, ICON_FONTS, IOS, IOS_TARGET, requireFromApp} from './paths';
import {readXml} from './xml';

interface Info {
  UIAppFonts: string[];
  UILaunchScreen: {UIColorName: string; UIImageName: string};
  CFBundleURLTypes: {CFBundleURLSchemes: string[]}[];
}

type Sections = Record<
  string,
  Record<string, {sourceTree?: string; path?: string}>
>;

const xcode: {parse(text: string): {project: {objects: Sections}}} =
  requireFromApp('xcode/lib/parser/pbxproj');

const PROJECT = join(IOS, 'Companion.xcodeproj');
const IMAGES = join(IOS_TARGET, 'Images.xcassets');

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

const mustExist = (...path: string[]) =>
  assert(existsSync(join(...path)), `The iOS project needs ${join(...path)}`);

function mustAgree(ours: string[], theirs: string[], where: string) {
  const odd = xor(ours, theirs);
  assert(
    odd.length === 0,
    `Info.plist and ${where} differ in ${odd.join(', ')}`,
  );
}

function readPlist(name: string): unknown {
  readXml(join(IOS_TARGET, name));
  return plist.parse(read(IOS_TARGET, name));
}

function checkProjectFile() {
  const text = read(PROJECT, 'project.pbxproj');
  const {objects} = xcode.parse(text).project;
  const ids = Object.values(objects).flatMap(section => Object.keys(section));
  const scheme = readXml(
    join(PROJECT, 'xcshareddata/xcschemes/Companion.xcscheme'),
  );
  for (const id of (text + JSON.stringify(scheme)).match(/\b[0-9A-F]{24}\b/g) ??
    []) {
    assert(ids.includes(id), `project.pbxproj has no object ${id}`);
  }
  for (const {sourceTree, path} of Object.values(
    objects.PBXFileReference ?? {},
  )) {
    // `pod install` writes the support files.
    if (sourceTree === '"<group>"' && !path?.includes('Target Support Files')) {
      mustExist(IOS, trim(path, '"'));
    }
  }
}

function checkImages({UILaunchScreen}: Info) {
  mustExist(IMAGES, `${UILaunchScreen.UIColorName}.colorset`);
  for (const set of [
    'AppIcon.appiconset',
    `${UILaunchScreen.UIImageName}.imageset`,
  ]) {
    for (const {filename = ''} of JSON.parse(read(IMAGES, set, 'Contents.json'))
      .images) {
      mustExist(IMAGES, set, filename);
    }
  }
}

export function checkIosProject(): string {
  checkProjectFile();
  readPlist('PrivacyInfo.xcprivacy');
  const info = readPlist('Info.plist') as Info;
  checkImages(info);
  assert(
    info.CFBundleURLTypes.some(type =>
      type.CFBundleURLSchemes.includes(APP_SCHEME),
    ),
    `Info.plist does not take ${APP_SCHEME}:// links`,
  );

  const fonts = [
    ...readdirSync(ICON_FONTS),
    ...readdirSync(FONTS).map(name => `fonts/${name}`),
  ];
  mustAgree(
    info.UIAppFonts,
    fonts.filter(name => name.endsWith('.ttf')),
    'the font folders',
  );

  const texts = Object.keys(info).filter(key =>
    /(DisplayName|UsageDescription)$/.test(key),
  );
  for (const locale of LOCALES) {
    const file = `${locale}.lproj/InfoPlist.strings`;
    const translated = read(IOS_TARGET, file).match(
      /(?<=^")\w+(?=" = ".+";$)/gm,
    );
    mustAgree(texts, translated ?? [], file);
  }
  return 'project file, property lists, fonts and translations agree';
}
