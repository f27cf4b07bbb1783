import { readEntitlements, readInfoPlist } from './generated-project';

const CONTAINER_ID = 'iCloud.app.clarino.player';

test('is entitled to one iCloud Drive container', () => {
  expect(readEntitlements()).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [CONTAINER_ID],
    'com.apple.developer.ubiquity-container-identifiers': [CONTAINER_ID],
  });
});

test('shows the container in the Files app, with directories at any depth', () => {
  expect(readInfoPlist().NSUbiquitousContainers).toEqual({
    [CONTAINER_ID]: {
      NSUbiquitousContainerIsDocumentScopePublic: true,
      NSUbiquitousContainerName: 'Clarino',
      NSUbiquitousContainerSupportedFolderLevels: 'Any',
    },
  });
});
