import { nativeModules } from './mocks/nativeModules';
import { OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions, Linking } from 'react-native';
import { expoScreenOrientation } from '@/device/adapters/expoScreenOrientation';
import { expoSystemLinks } from '@/device/adapters/expoSystemLinks';
import { nativeLifecycle } from '@/device/adapters/nativeLifecycle';

describe('nativeLifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ] as const)('reports the state %s as isForeground=%s', (state, expectedValue) => {
    const listener = jest.fn();
    nativeLifecycle.subscribe(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('expoScreenOrientation', () => {
  it.each([
    { width: 390, height: 844, expectedLock: 'PORTRAIT_UP' },
    { width: 932, height: 430, expectedLock: 'PORTRAIT_UP' },
    { width: 744, height: 1133, expectedLock: 'DEFAULT' },
    { width: 1180, height: 820, expectedLock: 'DEFAULT' },
  ] as const)('applies $expectedLock at $width x $height', ({ expectedLock, ...size }) => {
    jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ ...size, scale: 2, fontScale: 1 });
    expoScreenOrientation.applyDefault();
    expect(nativeModules.ExpoScreenOrientation.lockAsync).toHaveBeenLastCalledWith(
      OrientationLock[expectedLock],
    );
  });
});

describe('expoSystemLinks', () => {
  it.each([
    ['+39 040 123.456', 'tel:+39040123456'],
    ['*21*040123456#', 'tel:21040123456'],
  ])('dials %s as %s', async (phoneNumber, expectedUrl) => {
    expect(await expoSystemLinks.dialPhoneNumber(phoneNumber)).toBe(true);
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('resolves to false on a device without a dialler', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    expect(await expoSystemLinks.dialPhoneNumber('040123456')).toBe(false);
  });
});
