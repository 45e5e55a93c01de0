import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { digestStringAsync, randomUUID } from 'expo-crypto';

import { ThemeProvider } from '../../src/context/ThemeContext';
import { appleIdentity } from '../../src/services/appleIdentity';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto');

function setFullName(fullName) {
  signInAsync.mockResolvedValue({
    identityToken: 'apple-token',
    authorizationCode: 'apple-code',
    user: 'apple-user',
    fullName,
  });
}

beforeEach(() => {
  randomUUID.mockReturnValue('raw-nonce');
  digestStringAsync.mockImplementation(async (algorithm, text) => `${algorithm}(${text})`);
  setFullName({ givenName: 'Jordan', familyName: 'Vale' });
});

describe('appleIdentity.signIn', () => {
  test('sends Apple the hash of the nonce', async () => {
    await appleIdentity.signIn();

    expect(signInAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }),
    );
  });

  test('returns the credentials, the raw nonce and the name', async () => {
    expect(await appleIdentity.signIn()).toEqual({
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
      nonce: 'raw-nonce',
      subject: 'apple-user',
      displayName: 'Jordan Vale',
    });
  });

  test('returns a null name when Apple omits it', async () => {
    setFullName({ givenName: null, familyName: null });

    expect(await appleIdentity.signIn()).toMatchObject({ displayName: null });
  });

  test('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await appleIdentity.signIn()).toBeNull();
  });

  test('rejects when the request fails', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

    await expect(appleIdentity.signIn()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describeOnPlatform('ios', () => {
  const { SignInButton } = appleIdentity;
  // The raw values of ButtonStyle in the package's Swift source.
  const WHITE_STYLE = 0;
  const BLACK_STYLE = 2;

  test.each([
    { isDark: false, buttonStyle: BLACK_STYLE },
    { isDark: true, buttonStyle: WHITE_STYLE },
  ])(
    'SignInButton has native style $buttonStyle when isDark is $isDark',
    ({ isDark, buttonStyle }) => {
      render(
        <ThemeProvider isDark={isDark}>
          <SignInButton />
        </ThemeProvider>,
      );

      expect(screen.root).toHaveProp('buttonStyle', buttonStyle);
    },
  );

  test('SignInButton has a size, without which the native view is invisible', () => {
    render(<SignInButton />);

    expect(screen.root).toHaveStyle({ width: '100%', height: 50 });
  });

  test("SignInButton reports the native view's buttonPress event", () => {
    const onPress = jest.fn();
    render(<SignInButton onPress={onPress} />);

    fireEvent(screen.root, 'buttonPress');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
