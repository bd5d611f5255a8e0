import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

describe('in development', () => {
  beforeEach(() => Object.assign(globalThis, { __DEV__: true }));

  it("defaults to port 8000 on Metro's host", () => {
    expect(getApiUrl()).toBe('http://192.168.1.20:8000');
  });

  it('treats an empty EXPO_PUBLIC_API_URL as unset', () => {
    process.env.EXPO_PUBLIC_API_URL = '';
    expect(getApiUrl()).toBe('http://192.168.1.20:8000');
  });

  it('prefers EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://staging.example.com';
    expect(getApiUrl()).toBe('http://staging.example.com');
  });
});

describe('in a release build', () => {
  beforeEach(() => Object.assign(globalThis, { __DEV__: false }));

  it('removes a trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://tendero.example.com/';
    expect(getApiUrl()).toBe('https://tendero.example.com');
  });

  it('refuses an unencrypted address', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://tendero.example.com';
    expect(getApiUrl).toThrow('got http://tendero.example.com');
  });

  it('names the variable when it is unset', () => {
    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});
