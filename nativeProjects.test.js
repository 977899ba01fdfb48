// Gradle reads app.json and assets/ itself. Xcode needs its own copy of these facts.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildNumber, version } from './app.json';

const readText = file => readFileSync(path.join(__dirname, file), 'utf8');
const listAssets = directory => readdirSync(path.join(__dirname, 'assets', directory));
const listUsageKeys = text => text.match(/NS\w+UsageDescription/g).sort();

const xcodeProject = readText('ios/Tallywave.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Tallywave/Info.plist');

it.each([
  ['MARKETING_VERSION', version],
  ['CURRENT_PROJECT_VERSION', buildNumber],
])("sets Xcode's %s to the value in app.json, for Debug and Release", (settingName, value) => {
  const assignments = xcodeProject.match(new RegExp(`${settingName} = .*;`, 'g'));

  expect(assignments).toEqual(Array(2).fill(`${settingName} = ${value};`));
});

it.each(['fonts', 'sounds'].flatMap(listAssets))('copies %s into the iOS app', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
});

it.each(listAssets('fonts').filter(fileName => fileName.endsWith('.ttf')))(
  'registers the font %s in Info.plist',
  fileName => {
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  }
);

it.each(['en', 'my'])('has every iOS usage description in %s', language => {
  const strings = readText(`ios/Tallywave/${language}.lproj/InfoPlist.strings`);

  expect(listUsageKeys(strings)).toEqual(listUsageKeys(infoPlist));
});
