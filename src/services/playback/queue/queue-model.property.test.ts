import fc from 'fast-check';
import { createSimulatedPlayback } from '../../../../test/support/simulated-playback';

/** The queue's rules on three plain lists of names. A name that starts with `user` is a user item. */
function createModel() {
  return { played: [], current: null, upcoming: [], repeat: 'off' };
}

const isUserName = (name) => name.startsWith('user');
const isContextName = (name) => !isUserName(name);
const listNames = (model) => [...model.played, model.current, ...model.upcoming].filter(Boolean);

function selectName(model, names, index) {
  model.played = names.slice(0, index);
  model.current = names[index] ?? null;
  model.upcoming = names.slice(index + 1);
}

function selectNext(model) {
  const names = listNames(model);
  selectName(model, names, model.upcoming.length > 0 ? model.played.length + 1 : 0);
}

/** Each operation updates `model` and returns the event that must have the same result. */
const OPERATIONS = {
  playContext(model, number, { createNames }) {
    const trackIds = createNames('context', 1 + (number % 6));
    const startIndex = (number >> 3) % trackIds.length;
    const userNames = model.upcoming.filter(isUserName);
    selectName(model, trackIds, startIndex);
    model.upcoming.unshift(...userNames);
    return { type: 'playContext', selection: { trackIds, startIndex, shuffleSeed: null } };
  },
  addItems(model, number, { createNames }) {
    const trackIds = createNames('user', 1 + (number % 2));
    const placement = number & 2 ? 'first' : 'last';
    const index = placement === 'first' ? 0 : model.upcoming.findLastIndex(isUserName) + 1;
    model.upcoming.splice(index, 0, ...trackIds);
    model.current ??= model.upcoming.shift();
    return { type: 'addItems', trackIds, placement };
  },
  skipToNext(model) {
    selectNext(model);
    return { type: 'skipToNext' };
  },
  skipToPrevious(model) {
    const names = listNames(model);
    if (model.played.length > 0) selectName(model, names, model.played.length - 1);
    else if (model.repeat !== 'off') selectName(model, names, names.length - 1);
    return { type: 'skipToPrevious' };
  },
  skipToItem(model, number, { getItemId }) {
    if (model.upcoming.length === 0) return null;
    const passedNames = model.upcoming.splice(0, number % model.upcoming.length);
    model.played.push(model.current, ...passedNames.filter(isContextName));
    model.current = model.upcoming.shift();
    model.upcoming.unshift(...passedNames.filter(isUserName));
    return { type: 'skipToItem', itemId: getItemId(model.current) };
  },
  removeItem(model, number, { getItemId }) {
    const name = listNames(model)[number % listNames(model).length];
    if (name === undefined) return null;
    if (name === model.current) selectNext(model);
    const names = listNames(model).filter((otherName) => otherName !== name);
    selectName(model, names, Math.max(0, names.indexOf(model.current)));
    return { type: 'removeItem', itemId: getItemId(name) };
  },
  moveItem(model, number, { getItemId }) {
    if (model.upcoming.length === 0) return null;
    const [name] = model.upcoming.splice(number % model.upcoming.length, 1);
    const index = (number >> 4) % (model.upcoming.length + 1);
    const afterItemId = getItemId(model.upcoming[index - 1] ?? model.current);
    model.upcoming.splice(index, 0, name);
    const source = isUserName(name) ? 'user' : 'context';
    return { type: 'moveItem', move: { itemId: getItemId(name), afterItemId, source } };
  },
  clearQueue(model) {
    Object.assign(model, { played: [], upcoming: [] });
    return { type: 'clearQueue' };
  },
  setRepeat(model, number) {
    model.repeat = ['off', 'all', 'one'][number % 3];
    return { type: 'setRepeat', repeat: model.repeat };
  },
};

function readQueue(playback) {
  const { items, currentIndex } = playback.getState().queue;
  const names = items.map((item) => item.trackId);
  const lists = {};
  selectName(lists, names, currentIndex);
  return lists;
}

/** Applies random operations to both sides, compares them after each, and then calls `checkEnd`. */
function assertAfterAnyOperations(checkEnd) {
  const operation = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(1000));
  const operations = fc.array(operation, { maxLength: 30, size: 'max' });
  const seed = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  const property = fc.property(operations, seed, (steps, shuffleSeed) => {
    const playback = createSimulatedPlayback();
    const model = createModel();
    let nameCount = 0;
    const helpers = {
      createNames: (prefix, count) =>
        Array.from({ length: count }, () => `${prefix}${nameCount++}`),
      getItemId: (name) => playback.getState().queue.items.find((item) => item.trackId === name).id,
    };
    for (const [operationName, number] of steps) {
      const event = OPERATIONS[operationName](model, number, helpers);
      if (event) playback.dispatchEvent(event);
      playback.deliverAllReplies();
      expect(model).toMatchObject(readQueue(playback));
    }
    checkEnd(playback, model, shuffleSeed);
  });
  fc.assert(property, { seed: 20_270_110, numRuns: 500 });
}

test('any sequence of commands gives the queue of the model', () => {
  assertAfterAnyOperations((playback, model) => {
    expect(playback.engine.current?.trackId ?? null).toBe(model.current);
  });
});

test('shuffle keeps every entry, the current track, and the user items next', () => {
  assertAfterAnyOperations((playback, model, seed) => {
    playback.dispatchEvent({ type: 'enableShuffle', seed });

    const shuffled = readQueue(playback);
    const userNames = model.upcoming.filter(isUserName);
    expect(listNames(shuffled).sort()).toEqual(listNames(model).sort());
    expect(shuffled.current).toBe(model.current);
    expect(shuffled.upcoming.slice(0, userNames.length)).toEqual(userNames);
  });
});

test('shuffle on, then off restores the order, with the user items next', () => {
  assertAfterAnyOperations((playback, model, seed) => {
    playback.dispatchEvent({ type: 'enableShuffle', seed });
    playback.dispatchEvent({ type: 'disableShuffle' });

    expect(readQueue(playback)).toEqual({
      played: model.played,
      current: model.current,
      upcoming: [...model.upcoming.filter(isUserName), ...model.upcoming.filter(isContextName)],
    });
  });
});
