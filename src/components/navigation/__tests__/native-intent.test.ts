import { redirectSystemPath } from '../../../../app/+native-intent';

describe('redirectSystemPath', () => {
  it('redirects the link of the sign-in mail to the verification route', () => {
    const path = 'https://palier.test/auth/open?token=abc';

    expect(redirectSystemPath({ path })).toBe('https://palier.test/auth/verify?token=abc');
  });

  it.each(['palier://auth/verify?token=abc', 'https://palier.test/invite/K7MP4XRD', '/'])(
    'leaves %s unchanged',
    (path) => {
      expect(redirectSystemPath({ path })).toBe(path);
    },
  );
});
