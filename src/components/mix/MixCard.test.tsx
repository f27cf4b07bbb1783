import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../test/support/create-test-app';
import { createAppWithSongs, getPlaybackState } from '../../../test/support/hands-free-app';
import { renderWithServices } from '../../../test/support/render-app';
import { MixCard } from './MixCard';

test('a press plays a mix', async () => {
  const app = await createAppWithSongs();
  renderWithServices(app, <MixCard />);

  fireEvent.press(screen.getByText('Make me a mix'));

  expect(await screen.findByText('Playing a mix of 3 songs')).toBeOnTheScreen();
  await waitFor(() => expect(getPlaybackState(app).status).toBe('playing'));
});

test('a press with no music says that the library is empty', async () => {
  renderWithServices(await createTestApp(), <MixCard />);

  fireEvent.press(screen.getByText('Make me a mix'));

  expect(await screen.findByText('Your library is empty')).toBeOnTheScreen();
});
