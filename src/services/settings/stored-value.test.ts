import { z } from 'zod';
import { createNodeKeyValueStorage } from '../../../dev/stand-ins/node-key-value-storage';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { createStoredValue } from './stored-value';

async function createStorage(storedText) {
  const storage = createNodeKeyValueStorage(createTemporaryDirectory());
  if (storedText !== undefined) await storage.setItem('volume', storedText);
  return { storage, openValue: () => createStoredValue(storage, 'volume', z.number()) };
}

test('reports an absent value', async () => {
  const { openValue } = await createStorage();
  expect(await openValue().loadValue()).toEqual({ status: 'absent' });
});

test.each(['{"truncated', '"wrong type"'])('reports %s as unreadable', async (storedText) => {
  const { openValue } = await createStorage(storedText);
  expect(await openValue().loadValue()).toEqual({ status: 'unreadable' });
});

test('never overwrites unreadable text', async () => {
  const { storage, openValue } = await createStorage('{"truncated');
  const value = openValue();
  await value.loadValue();
  await value.saveValue(3);
  expect(await storage.getItem('volume')).toBe('{"truncated');
});

test('loads the value that was saved after unreadable text', async () => {
  const { openValue } = await createStorage('{"truncated');
  const value = openValue();
  await value.loadValue();
  await value.saveValue(3);
  expect(await openValue().loadValue()).toEqual({ status: 'loaded', value: 3 });
});
