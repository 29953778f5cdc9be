import { fireEvent, screen } from 'expo-router/testing-library';
import { buildData } from '@test/builders';
import { advanceTimers, renderApp } from '@test/render-app';
import { createTestServices } from '@test/test-store';

it('asks for an update when the data is from a newer version', async () => {
  const services = await createTestServices(buildData());
  await services.storage.setItem('formatVersion', '2');
  await renderApp({ services });
  expect(screen.getByText('Please update Pet Do List')).toBeOnTheScreen();
});

it('opens Home on retry after a failed load', async () => {
  const services = await createTestServices(buildData());
  services.storage.state.setState({ unreadableKeys: ['formatVersion'] });
  await renderApp({ services });

  services.storage.state.setState({ unreadableKeys: [] });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTimers(0);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
