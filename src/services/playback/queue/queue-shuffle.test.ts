import { EMPTY_QUEUE } from './queue';
import { addUserItems, replaceContext } from './queue-edits';
import { disableShuffle, shuffleInPlace } from './queue-shuffle';

test('every order of four items is about equally likely', () => {
  const countsByOrder = new Map();
  for (let runIndex = 0; runIndex < 24_000; runIndex++) {
    const order = shuffleInPlace(['a', 'b', 'c', 'd'], runIndex / 24_000).join('');
    countsByOrder.set(order, (countsByOrder.get(order) ?? 0) + 1);
  }

  expect(countsByOrder.size).toBe(24);
  expect(Math.min(...countsByOrder.values())).toBeGreaterThan(850);
  expect(Math.max(...countsByOrder.values())).toBeLessThan(1150);
});

test('a user item that played during a shuffle does not play again after it', () => {
  const selection = { trackIds: ['a', 'b'], startIndex: 1, shuffleSeed: 0.5 };
  const queue = addUserItems(replaceContext(EMPTY_QUEUE, selection), ['user'], 'first');

  const { items, currentIndex } = disableShuffle({ ...queue, currentIndex: 2 });

  expect(items.slice(currentIndex).map((item) => item.trackId)).toEqual(['a', 'b']);
});
