import { keychainModule } from '../../support/transport/installDeviceModules';
import {
  authenticateUser,
  secretStore,
} from '../../../src/services/native/keychain';

describe('secretStore', () => {
  test.each(['pässword "1"\n', ''])(
    'returns the value %j as it was stored',
    async (value) => {
      await secretStore.set('ref', value);

      expect(await secretStore.get('ref')).toBe(value);
    },
  );

  test('removes only the given ref', async () => {
    await secretStore.set('first', 'a');
    await secretStore.set('second', 'b');

    await secretStore.remove('first');

    expect([
      await secretStore.get('first'),
      await secretStore.get('second'),
    ]).toEqual([undefined, 'b']);
  });

  test("lists the refs of secrets, without the app lock's item", async () => {
    await secretStore.set('ref', 'a');
    await authenticateUser('Unlock');

    expect(await secretStore.listRefs()).toEqual(['ref']);
  });

  test('stores a secret for this device only', async () => {
    await secretStore.set('ref', 'a');

    expect(
      keychainModule.setGenericPasswordForOptions.mock.calls[0][0],
    ).toMatchObject({
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    });
  });

  test('rejects when the keychain resolves with false', async () => {
    keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(
      false as never,
    );

    await expect(secretStore.set('ref', 'a')).rejects.toThrow('refused');
  });
});

describe('authenticateUser', () => {
  test('succeeds when the protected item can be read', async () => {
    expect(await authenticateUser('Unlock')).toBe('success');
  });

  test('protects the item with biometrics or the passcode on both platforms', async () => {
    await authenticateUser('Unlock');

    expect(
      keychainModule.setGenericPasswordForOptions.mock.calls[0][0],
    ).toMatchObject({
      accessControl: 'UserPresence',
      storage: 'KeystoreAESGCM',
      authenticationPrompt: { title: 'Unlock' },
    });
  });

  test.each([
    ['Android', keychainModule.setGenericPasswordForOptions],
    ['iOS', keychainModule.getGenericPasswordForOptions],
  ])(
    'fails when the prompt is cancelled on %s',
    async (_platform, promptingCall) => {
      promptingCall.mockRejectedValueOnce(new Error('Cancelled'));

      expect(await authenticateUser('Unlock')).toBe('failure');
    },
  );

  test('is unavailable without biometrics or a passcode', async () => {
    keychainModule.isPasscodeAuthAvailable.mockResolvedValueOnce(false);

    expect(await authenticateUser('Unlock')).toBe('unavailable');
  });
});
