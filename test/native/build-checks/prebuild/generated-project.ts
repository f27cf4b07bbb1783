// Readers for the output of `expo prebuild`. `directory` defaults to the run that all checks share.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { inject } from 'vitest';

export function readGeneratedFile(relativePath: string, directory = inject('prebuildDirectory')) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

export function readPropertyList(relativePath: string, directory?: string) {
  return plist.parse(readGeneratedFile(relativePath, directory));
}

export function readInfoPlist(directory?: string) {
  return readPropertyList('ios/Clarino/Info.plist', directory);
}

export function readEntitlements(directory?: string) {
  return readPropertyList('ios/Clarino/Clarino.entitlements', directory);
}

/** Returns the objects of project.pbxproj, by type and then by key. */
export function readXcodeObjects(directory = inject('prebuildDirectory')) {
  return IOSConfig.XcodeUtils.getPbxproj(directory).hash.project.objects;
}

export async function readManifest(directory = inject('prebuildDirectory')) {
  const manifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Returns the child of `<application>` that has `tag` and `name`. */
export async function findComponent(tag: string, name: string) {
  const [application] = (await readManifest()).application;
  return application[tag]?.find((component) => component.$['android:name'] === name);
}

export function listActions(component) {
  return component['intent-filter']
    .flatMap((filter) => filter.action)
    .map((action) => action.$['android:name']);
}
