import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [false, null],
}));

describe('a launch whose fonts never load', () => {
  it('keeps the splash screen before the timeout', async () => {
    const app = await renderApp({ user: null });

    expect(app.dependencies.systemCalls).not.toContain('hideSplashScreen');
  });

  it('replaces the splash screen with Sign-in after two seconds', async () => {
    const app = await renderApp({ user: null });

    await app.advanceClock(2000);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(app.dependencies.systemCalls).toContain('hideSplashScreen');
  });
});
