import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { createTestApp } from '../../../test/support/create-test-app';
import { renderWithServices } from '../../../test/support/render-app';
import {
  pressRole,
  pressText,
  runAccessibilityAction,
  typeText,
  waitForTextRemoval,
} from '../../../test/support/screen-actions';
import { Artwork, BottomSheet, NamePromptSheet, ReorderableList, Slider, Text } from '.';

const renderElement = async (element) => renderWithServices(await createTestApp(), element);

describe('BottomSheet', () => {
  function PageWithSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <>
        <Text>Page</Text>
        <BottomSheet isVisible={isVisible} title="Sheet" onClose={() => setIsVisible(false)} />
      </>
    );
  }

  test('hides the page from screen readers while it is open', async () => {
    await renderElement(<PageWithSheet />);

    expect(screen.getByText('Sheet')).toBeOnTheScreen();
    expect(screen.queryByText('Page')).toBeNull();
  });

  test('closes on the Android back button instead of leaving the screen', async () => {
    const platformName = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderElement(<PageWithSheet />);
    platformName.restore();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    act(() => void expect(handleBackPress()).toBe(true));

    await waitForTextRemoval('Sheet');
  });

  test('closes on a press outside it', async () => {
    await renderElement(<PageWithSheet />);
    await pressRole('button', 'Dismiss');

    await waitForTextRemoval('Sheet');
    expect(screen.getByText('Page')).toBeOnTheScreen();
  });
});

describe('NamePromptSheet', () => {
  async function typeName(handlers) {
    await renderElement(
      <NamePromptSheet isVisible title="Title" label="Name" submitLabel="Save" {...handlers} />,
    );
    await typeText('Name', ' Road ');
  }

  test('submits the trimmed name', async () => {
    const onSubmit = jest.fn(() => new Promise(() => {}));
    await typeName({ onSubmit });
    await pressText('Save');

    expect(onSubmit).toHaveBeenCalledWith('Road');
  });

  test('stays open with a message when the save fails', async () => {
    const onClose = jest.fn();
    await typeName({ onClose, onSubmit: () => Promise.reject(new Error('Disk full')) });
    await pressText('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('has the screen reader speak its error', async () => {
    await typeName({ onSubmit: async () => 'Too long' });
    await pressText('Save');
    await screen.findByText('Too long');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too long');
  });

  test('asks before a dismissal discards the text', async () => {
    const onClose = jest.fn();
    await typeName({ onClose });
    await pressRole('button', 'Dismiss');

    expect(await screen.findByText('Discard this name?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a toast runs its action and closes', async () => {
  const app = await createTestApp();
  const onPress = jest.fn();
  renderWithServices(app, null);
  act(() =>
    app.services.toasts.showToast({ message: 'Removed', action: { label: 'Undo', onPress } }),
  );
  await pressText('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test.each([
  ['increment', 0, 1],
  ['decrement', 0, -1],
  ['increment', 11.5, 12],
])('the slider action %s moves %d to %d', async (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  await renderElement(
    <Slider
      label="Gain"
      value={value}
      minimumValue={-12}
      maximumValue={12}
      step={0.5}
      onChange={onChange}
    />,
  );
  await runAccessibilityAction('Gain', actionName);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('artwork that fails to load is replaced by the placeholder', async () => {
  await renderElement(<Artwork artworkPath="artwork/absent.png" name="Album" size={48} />);
  const findImage = () => screen.queryByTestId('artwork-image', { includeHiddenElements: true });
  act(() => findImage().props.onError({ nativeEvent: { error: 'No such file' } }));

  expect(findImage()).toBeNull();
});

describe('ReorderableList', () => {
  function renderList(onMove = jest.fn()) {
    return renderElement(
      <ReorderableList
        items={['A', 'B', 'C']}
        getKey={String}
        getLabel={String}
        renderItem={(item) => <Text>{item}</Text>}
        onMove={onMove}
        onRemove={jest.fn()}
      />,
    );
  }

  test('"Move down" moves a row by one index', async () => {
    const onMove = jest.fn();
    await renderList(onMove);
    await runAccessibilityAction('B', 'moveDown');

    expect(onMove).toHaveBeenCalledWith(1, 2);
  });

  test('the first row has no "Move up" action', async () => {
    await renderList();
    const actions = screen.getByLabelText('A').props.accessibilityActions;

    expect(actions.map(({ label }) => label)).toEqual(['Move down', 'Remove']);
  });
});
