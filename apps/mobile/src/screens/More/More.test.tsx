import {
  buildErrorResponse,
  buildFieldErrorResponse,
  type CannedResponses,
  NO_CONTENT,
} from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import { buildOwner, buildStaff } from '../../testing/builders';
import {
  chooseOption,
  enterText,
  getButton,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  toggleSwitch,
} from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const openMore = async (responses: CannedResponses = {}) => {
  const app = await launchApp(responses);
  await openTab('More');
  return app;
};

describe('the invitation code', () => {
  it('is copied', async () => {
    const { adapters } = await openMore();
    await pressButton('Copy');
    expect(adapters.sharing.copyText).toHaveBeenCalledWith('ABCD2345');
  });

  it("is shared with the store's name", async () => {
    const { adapters } = await openMore();
    await pressButton('Share');
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/La Esquina.*ABCD2345/));
  });

  it('is shown as a QR code', async () => {
    await openMore();
    await pressButton('QR code');
    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  it('is replaced after confirmation', async () => {
    await openMore({ 'POST /business/invite-code': { invite_code: 'WXYZ6789' } });
    await pressButton('Regenerate');
    await pressButton('Replace code');
    expect(screen.getByText('WXYZ6789')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  const openProfile = async (responses: CannedResponses = {}) => {
    const app = await openMore({ 'PATCH /auth/me': { member: buildOwner() }, ...responses });
    await pressButton(/Profile/);
    return app;
  };

  const changePassword = async (response: object) => {
    await openProfile({ 'POST /auth/password': response });
    await pressButton(/Change password/);
    await enterText('Current password', 'old-password');
    await enterText('New password', 'new-password');
    await pressButton('Save');
  };

  it('shows a changed name', async () => {
    await openProfile({ 'PATCH /auth/me': { member: buildOwner({ display_name: 'Ana María' }) } });
    await pressButton('Edit name');
    await enterText('Your name', 'Ana María');
    await pressButton('Save');
    expect(screen.getByText('Ana María')).toBeOnTheScreen();
  });

  it('keeps Spanish after a restart', async () => {
    const app = await openProfile();
    await chooseOption('Español');
    await app.terminate();
    await app.launch();
    expect(getHeading('Pedidos')).toBeOnTheScreen();
  });

  it('turns order reminders off', async () => {
    const { server } = await openProfile();
    await toggleSwitch(/Order reminders/);
    expect(server.getBodies('PATCH /auth/me')).toEqual([{ order_reminders_enabled: false }]);
  });

  it('returns to Profile after a password change', async () => {
    await changePassword(NO_CONTENT);
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(getHeading('Profile')).toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    await changePassword(buildFieldErrorResponse('current_password', 'wrong_password'));
    expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  const staff = buildStaff('orders', 'stock');

  const openTeam = async (responses: CannedResponses = {}) => {
    const app = await openMore({ 'GET /members': [buildOwner(), staff], ...responses });
    await pressButton(/Team/);
    return app;
  };

  const addMember = async () => {
    await pressButton('Add member');
    await enterText('Email', 'eva@example.test');
    await toggleSwitch(/Reports/);
    await pressButton('Save');
  };

  it('lists each role with its permissions', async () => {
    await openTeam();
    expect(getButton(/Ana Torres \(you\)/)).toHaveTextContent(/Full access.*Owner/);
    expect(getButton(/Luis Vega/)).toHaveTextContent(/Orders, Stock.*Staff/);
  });

  it('adds a member with the chosen permissions', async () => {
    const { server } = await openTeam({ 'POST /members': staff });
    await addMember();
    expect(server.getBodies('POST /members')).toEqual([
      { email: 'eva@example.test', role: 'staff', permissions: ['orders', 'reports'] },
    ]);
  });

  it('reports an email without an available account', async () => {
    await openTeam({ 'POST /members': buildFieldErrorResponse('email', 'account_unavailable') });
    await addMember();
    expect(screen.getByText(/^No available account has this email/)).toBeOnTheScreen();
  });

  it('revokes a permission', async () => {
    const { server } = await openTeam({ 'PATCH /members/member-2': staff });
    await pressButton(/Luis Vega/);
    await toggleSwitch(/Stock/);
    await pressButton('Save');
    expect(server.getBodies('PATCH /members/member-2')).toMatchObject([{ permissions: ['orders'] }]);
  });

  it('removes a member after confirmation', async () => {
    const { server } = await openTeam({ 'DELETE /members/member-2': NO_CONTENT });
    await pressButton(/Luis Vega/);
    server.setResponses({ 'GET /members': [buildOwner()] });
    await pressButton('Remove member');
    await pressButton('Remove member');
    expect(getHeading('Team')).toBeOnTheScreen();
    expect(queryButton(/Luis Vega/)).toBeNull();
  });

  it('explains why the last owner cannot become staff', async () => {
    await openTeam({ 'PATCH /members/member-1': buildErrorResponse(409, 'last_owner') });
    await pressButton(/Ana Torres/);
    await chooseOption('Staff');
    await pressButton('Save');
    expect(screen.getByText(/^The store needs at least one owner/)).toBeOnTheScreen();
  });
});
