import { buildErrorResponse, delayResponse, dropConnection, NO_CONTENT } from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import { buildOwner, buildSession } from '../../testing/builders';
import { enterText, getButton, getHeading, pressButton, pressReturnKey, signIn } from '../../testing/interactions';
import { launchSignedOutApp } from '../../testing/testApp';

const SESSION = buildSession({ token: 'new-token' });

describe('Sign in', () => {
  it('opens Orders and sends the token with later requests', async () => {
    const { server } = await launchSignedOutApp({ 'POST /auth/login': SESSION });
    await signIn();
    expect(getHeading('Orders')).toBeOnTheScreen();
    expect(server.getRequests('GET /orders')[0]?.headers.Authorization).toBe('Bearer new-token');
  });

  it('names each invalid field and sends nothing', async () => {
    const { server } = await launchSignedOutApp();
    await enterText('Email', 'ana');
    await pressButton('Sign in');
    expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(server.getRequests()).toEqual([]);
  });

  it('reports wrong credentials and keeps the email', async () => {
    await launchSignedOutApp({ 'POST /auth/login': buildErrorResponse(401, 'wrong_credentials') });
    await signIn('ana@example.test');
    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.test');
  });

  it('says how long to wait after too many attempts', async () => {
    await launchSignedOutApp({ 'POST /auth/login': buildErrorResponse(429, 'throttled', { 'retry-after': '130' }) });
    await signIn();
    expect(screen.getByText('Too many attempts. Try again in 3 minutes.')).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    const { server } = await launchSignedOutApp({ 'POST /auth/login': dropConnection });
    await signIn();
    server.setResponses({ 'POST /auth/login': SESSION });
    await pressButton('Retry');
    expect(getHeading('Orders')).toBeOnTheScreen();
  });

  it('sends one request when the return key follows the button', async () => {
    const { server } = await launchSignedOutApp({ 'POST /auth/login': delayResponse(SESSION, 5000) });
    await signIn('ana@example.test');
    await pressReturnKey('Password');
    expect(server.getBodies('POST /auth/login')).toEqual([
      { email: 'ana@example.test', password: 'test-password', language: 'en' },
    ]);
  });

  it('hides the password until asked to show it', async () => {
    await launchSignedOutApp();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('an account without a membership', () => {
  const signInUnlinked = async () => {
    const app = await launchSignedOutApp({
      'POST /auth/login': buildSession({ token: 'new-token', member: null }),
      'GET /auth/me': { member: null },
    });
    await signIn();
    return app;
  };

  it('is told so and can sign out', async () => {
    await signInUnlinked();
    expect(getHeading('This account is not linked to a business')).toBeOnTheScreen();
    await pressButton('Sign out');
    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('enters the store once the owner has added it', async () => {
    const { server } = await signInUnlinked();
    server.setResponses({ 'GET /auth/me': { member: buildOwner() } });
    await pressButton('Check again');
    expect(getHeading('Orders')).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  it('requests a link for the email typed on Sign in', async () => {
    const { server } = await launchSignedOutApp({ 'POST /auth/password-reset': NO_CONTENT });
    await enterText('Email', 'ana@example.test');
    await pressButton('Forgot password?');
    await pressButton('Send link');
    expect(server.getBodies('POST /auth/password-reset')).toMatchObject([{ email: 'ana@example.test' }]);
    expect(getHeading('Check your email')).toBeOnTheScreen();
  });
});
