import { renderRouter, screen } from 'expo-router/testing-library';

test('a stranger is asked to sign in', async () => {
  renderRouter('./app', { initialUrl: '/clients' });
  expect(await screen.findByText('Sign in to Pontiva', {}, { timeout: 20_000 })).toBeOnTheScreen();
});
