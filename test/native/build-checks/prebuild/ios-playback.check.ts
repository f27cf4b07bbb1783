import { findSwiftErrorLines } from '../../swift-syntax';
import {
  readEntitlements,
  readGeneratedFile,
  readInfoPlist,
  readPropertyList,
} from './generated-project';

const readAppDelegate = () => readGeneratedFile('ios/Clarino/AppDelegate.swift');

test("declares multiple scenes, with Expo's delegate for the phone", () => {
  expect(readInfoPlist().UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: true,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

test('the app delegate provides the factory to the scene delegate', () => {
  expect(readAppDelegate()).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
});

test('the app delegate creates no window', () => {
  expect(readAppDelegate()).not.toMatch(/UIWindow\(|startReactNative/);
});

test('the app delegate observes the start request before its subscribers can post it', () => {
  expect(readAppDelegate()).toMatch(
    /ClarinoStartJavaScript[\s\S]*super\.application\(application, didFinishLaunchingWithOptions/,
  );
});

test('the modified app delegate parses', () => {
  expect(findSwiftErrorLines(readAppDelegate())).toEqual([]);
});

test('plays audio in the background', () => {
  expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
});

test('shows Documents in the Files app', () => {
  expect(readInfoPlist()).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
});

test('declares English and French', () => {
  expect(readInfoPlist().CFBundleLocalizations).toEqual(['en', 'fr']);
});

test('opens clarino:// links', () => {
  const schemes = readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  expect(schemes).toContain('clarino');
});

test('does not ask for Face ID', () => {
  expect(readInfoPlist()).not.toHaveProperty('NSFaceIDUsageDescription');
});

test.each([
  // Complete protection would make the music unreadable while the phone is locked.
  'com.apple.developer.default-data-protection',
  // Signing fails without Apple's grant.
  'com.apple.developer.carplay-audio',
  'aps-environment',
])('has no %s entitlement by default', (key) => {
  expect(Object.keys(readEntitlements())).not.toContain(key);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPropertyList('ios/Clarino/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
