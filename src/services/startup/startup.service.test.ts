import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTestApp } from '../../../test/support/create-test-app';

test('keeps settings across a restart', async () => {
  const app = await createTestApp();
  await app.services.settings.updateSettings({ language: 'fr' });
  const restartedApp = await app.restartApp();
  expect(restartedApp.services.settings.translate('common.done')).toBe('Terminé');
});

test('says that stored settings are unreadable', async () => {
  const app = await createTestApp();
  await app.ports.keyValueStorage.setItem('settings', '{"language":');
  const restartedApp = await app.restartApp();
  expect(restartedApp.services.toasts.store.getState().toast.message).toMatch(
    'settings couldn’t be read',
  );
});

test('reports an unreadable database and leaves the file unchanged', async () => {
  const app = await createTestApp();
  await app.stopApp();
  const databasePath = path.join(app.dataDirectory, 'library.db');
  const damagedContent = 'not a database'.repeat(100);
  writeFileSync(databasePath, damagedContent);
  const restartedApp = await app.restartApp();
  expect(restartedApp.services.startup.store.getState().status).toBe('databaseUnreadable');
  expect(readFileSync(databasePath, 'utf8')).toBe(damagedContent);
});

test('refuses a database from a newer release', async () => {
  const app = await createTestApp();
  await app.ports.sqlConnection.executeScript('PRAGMA user_version = 999');
  const restartedApp = await app.restartApp();
  expect(restartedApp.services.startup.store.getState().status).toBe('databaseTooNew');
});
