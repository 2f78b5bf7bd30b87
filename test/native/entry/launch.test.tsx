import { nativeModules } from '../mocks/nativeModules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { registeredTasks } from '../mocks/backgroundTaskMock';
import { loadEntryFile } from './loadEntryFile';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

async function launchApp() {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://office.test';
  loadEntryFile();
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByRole('button', { name: 'Sign in' }, { timeout: 60_000 });
  // The guard's timer would otherwise update the tree outside act().
  await waitFor(() => expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen(), {
    timeout: 60_000,
  });
}

describe('the first launch of the production entry', () => {
  beforeEach(launchApp);

  it('shows Sign-in', () => {
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('hides the splash screen', () => {
    expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalled();
  });

  it('schedules the background task', () => {
    expect([...registeredTasks.keys()]).toEqual(['send-queued-services']);
  });
});
