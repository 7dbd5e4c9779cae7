// Holds the generated Android and iOS projects to what docs/privacy.md promises.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { iosPermissionTexts } from '../plugins/ios-permission-texts';
import { languages } from '../src/i18n/languages';
import { androidPermissions } from './native/android-permissions';
import { expoLinks } from './native/autolinking';
import { repository } from './native/folders';
import { prebuildCopy } from './native/prebuild';

const MOST_PERMISSIONS = 10;

const project = prebuildCopy();
const manifest = generated('android/app/src/main/AndroidManifest.xml');
const infoPlist = generated('ios/SimplePhone/Info.plist');
const englishTexts = iosPermissionTexts(languages.en.load());

function generated(path: string): string {
  return readFileSync(join(project, path), 'utf8');
}

function documentedPermissions(): string[] {
  const page = readFileSync(join(repository, 'docs/privacy.md'), 'utf8');
  const tableRows = page.matchAll(/^\| `([A-Z_]+)`/gm);
  return Array.from(tableRows, ([, permission]) => permission).sort();
}

test('the release build has the permissions in docs/privacy.md, and no other', async () => {
  assert.deepEqual(await androidPermissions(project, 'release'), documentedPermissions());
});

test(`there are at most ${MOST_PERMISSIONS} permissions`, () => {
  assert.ok(documentedPermissions().length <= MOST_PERMISSIONS);
});

test('the release build cannot reach the internet', async () => {
  const permissions = await androidPermissions(project, 'release');
  assert.ok(!permissions.includes('INTERNET'));
});

test('the debug build can reach Metro', async () => {
  const permissions = await androidPermissions(project, 'debug');
  assert.ok(permissions.includes('INTERNET'));
});

test('Android makes no cloud backup', () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

test("Android does not move the app's files to a new phone", () => {
  const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml');
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\."/s);
});

test('a new font or display size does not recreate the activity', () => {
  assert.match(manifest, /android:configChanges="[^"]*fontScale\|density/);
});

test('no hardware is required', () => {
  for (const hardware of ['camera', 'camera.autofocus', 'microphone', 'telephony']) {
    assert.ok(manifest.includes(`hardware.${hardware}" android:required="false"`), hardware);
  }
});

test('iOS lets the app ask whether the device can call', () => {
  assert.match(infoPlist, /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</);
});

test("every iOS permission text is the app's own", () => {
  const entries = infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g);
  const texts = Object.fromEntries(Array.from(entries, ([, key, text]) => [key, text]));
  assert.deepEqual(texts, englishTexts);
});

test('iOS has its permission texts in every language', () => {
  for (const tag of Object.keys(languages)) {
    const strings = generated(`ios/SimplePhone/Supporting/${tag}.lproj/InfoPlist.strings`);
    const keys = Array.from(strings.matchAll(/^(\w+) = ".+";$/gm), ([, key]) => key);
    assert.deepEqual(keys, Object.keys(englishTexts), `A text is missing in ${tag}.`);
  }
});

test('the local module is linked on Android', () => {
  assert.match(expoLinks(project, 'android'), /"expo\.modules\.simplephone\.SimplePhoneModule"/);
});

test('the backup exclusion is linked on iOS', () => {
  assert.match(expoLinks(project, 'apple'), /"appDelegateSubscribers":\["BackupExclusion"\]/);
});
