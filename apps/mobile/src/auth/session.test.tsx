import type { Permission } from '@tendero/api';
import { buildErrorResponse, delayResponse, withholdResponse } from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import {
  buildCustomer,
  buildMemberEvent,
  buildOrder,
  buildOrderDetail,
  buildOwner,
  buildPage,
  buildProduct,
  buildRecentAlerts,
  buildSession,
  buildStaff,
  NOW,
} from '../testing/builders';
import {
  advanceTime,
  getButton,
  getHeading,
  getTexts,
  openTab,
  pressButton,
  pullToRefresh,
  queryButton,
  signIn,
  signOut,
} from '../testing/interactions';
import { launchApp, type TestApp } from '../testing/testApp';

const ORDER_RESPONSES = { 'GET /orders': buildPage([buildOrder()]), 'GET /orders/order-1': buildOrderDetail() };
const REVOKED_TOKEN_RESPONSE = buildErrorResponse(401, 'authentication_failed');

const getTabTitles = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

const signInAsOtherOwner = async ({ server }: TestApp) => {
  const member = buildOwner({ id: 'member-9', email: 'eva@example.test', display_name: 'Eva Ríos' });
  server.setResponses({
    'POST /auth/login': buildSession({ token: 'token-9', member }),
    'GET /auth/me': { member },
    'GET /orders': withholdResponse,
  });
  await signIn(member.email);
};

describe('permissions', () => {
  it.each<[Permission, string[], string[]]>([
    ['orders', ['Orders', 'More'], []],
    ['catalog', ['Catalog', 'More'], []],
    ['stock', ['Catalog', 'More'], ['Stock alerts']],
    ['customers', ['Customers', 'More'], []],
    ['promotions', ['More'], ['Promotions']],
    ['reports', ['Reports', 'More'], []],
  ])('give staff with %s the tabs %j and the More entries %j', async (permission, expectedTabs, expectedEntries) => {
    await launchApp({}, buildStaff(permission));
    await openTab('More');
    expect(getTabTitles()).toEqual(expectedTabs);
    expect(getTexts(/^(Invitation code|Promotions|Stock alerts|Team)$/)).toEqual(expectedEntries);
  });

  it('give an owner every tab', async () => {
    await launchApp();
    expect(getTabTitles()).toEqual(['Orders', 'Catalog', 'Customers', 'Reports', 'More']);
  });

  it('keep a member with none from requesting store data', async () => {
    const app = await launchApp({}, buildStaff());
    await app.acceptSocket();
    expect(app.server.getRequests()).toMatchObject([{ route: 'GET /auth/me' }]);
  });

  it('are reloaded after a late 403, which closes the screen', async () => {
    const { server } = await launchApp(ORDER_RESPONSES, buildStaff('orders'));
    await pressButton(/#1 /);
    server.setResponses({
      'POST /orders/order-1/status': buildErrorResponse(403, 'permission_denied'),
      'GET /auth/me': { member: buildStaff() },
    });
    await pressButton('Advance status');
    expect(screen.getByText("You don't have permission")).toBeOnTheScreen();
    expect(getTabTitles()).toEqual(['More']);
  });

  it('add a tab as soon as they are granted', async () => {
    const app = await launchApp({}, buildStaff('orders'));
    await app.emitEvents(buildMemberEvent(buildStaff('orders', 'reports')));
    expect(getTabTitles()).toEqual(['Orders', 'Reports', 'More']);
  });
});

describe('a lost permission', () => {
  it('erases its data from storage', async () => {
    const app = await launchApp({ 'GET /customers': buildPage([buildCustomer()]) }, buildStaff('orders', 'customers'));
    expect(await app.readStorage()).toContain('María Pérez');
    await app.emitEvents(buildMemberEvent(buildStaff('orders')));
    expect(await app.readStorage()).not.toContain('María Pérez');
  });

  it('erases the data of the screen that is open', async () => {
    const app = await launchApp(ORDER_RESPONSES, buildStaff('orders'));
    await pressButton(/#1 /);
    await app.emitEvents(buildMemberEvent(buildStaff()));
    expect(await app.readStorage()).not.toContain('María Pérez');
  });

  it('erases costs from a catalog that stays visible', async () => {
    const app = await launchApp({ 'GET /products': buildPage([buildProduct()]) }, buildStaff('catalog', 'stock'));
    expect(await app.readStorage()).toContain('cost_price');
    app.server.setResponses({ 'GET /products': withholdResponse });
    await app.emitEvents(buildMemberEvent(buildStaff('stock')));
    expect(await app.readStorage()).not.toContain('cost_price');
  });

  it('is not restored by a late response that predates the change', async () => {
    const member = buildStaff('orders');
    const app = await launchApp({ 'GET /auth/me': delayResponse({ member }, 2000) }, member);
    await app.acceptSocket();
    await app.emitEvents(buildMemberEvent(buildStaff()));
    await advanceTime(2000);
    expect(getTabTitles()).toEqual(['More']);
  });
});

describe('the end of a session', () => {
  it('follows a 401, which erases the token and the cache', async () => {
    const app = await launchApp(ORDER_RESPONSES);
    app.server.setResponses({ 'GET /orders': REVOKED_TOKEN_RESPONSE });
    await pullToRefresh();
    expect(getButton('Sign in')).toBeOnTheScreen();
    expect(await app.adapters.secureStorage.getItem('session')).toBeNull();
    expect(await app.readStorage()).toBe('');
  });

  it('closes an open confirmation', async () => {
    const app = await launchApp({ ...ORDER_RESPONSES, 'GET /auth/me': REVOKED_TOKEN_RESPONSE });
    await pressButton(/#1 /);
    await pressButton('Cancel');
    await app.dropSocket();
    expect(queryButton('Cancel order')).toBeNull();
  });

  it('follows a removal from the team, noticed when the socket closes', async () => {
    const app = await launchApp({ ...ORDER_RESPONSES, 'GET /auth/me': { member: null } });
    await app.dropSocket();
    expect(getHeading('This account is not linked to a business')).toBeOnTheScreen();
    expect(await app.readStorage()).toBe('');
  });

  it('revokes the token, closes the socket and deletes cached files on Sign out', async () => {
    const { adapters, server, sockets } = await launchApp();
    await signOut();
    expect(server.getRequests('POST /auth/logout')).toMatchObject([{ headers: { Authorization: 'Bearer token-1' } }]);
    expect(sockets.getLatestSocket().close).toHaveBeenCalled();
    expect(adapters.files.clearCachedFiles).toHaveBeenCalled();
  });

  it('leaves nothing of account A after B signs in and restarts offline', async () => {
    const app = await launchApp(ORDER_RESPONSES);
    expect(await app.readStorage()).toContain('María Pérez');
    await signOut();
    await signInAsOtherOwner(app);
    expect(queryButton(/María Pérez/)).toBeNull();

    await app.setConnected(false);
    await app.terminate();
    await app.launch();

    expect(getHeading('Not saved on this phone')).toBeOnTheScreen();
    expect(await app.readStorage()).not.toMatch(/María Pérez|member-1/);
  });

  it("is not caused by a late 401 for the previous account's token", async () => {
    const app = await launchApp({ 'GET /orders': delayResponse(REVOKED_TOKEN_RESPONSE, 8000) });
    await signOut();
    await signInAsOtherOwner(app);
    await advanceTime(5000);
    expect(getHeading('Orders')).toBeOnTheScreen();
  });

  it('silences the stock alerts of a response that arrives afterwards', async () => {
    const alerts = buildRecentAlerts([buildProduct({ stock_state: 'out', alert_started_at: NOW })]);
    const { adapters } = await launchApp({ 'GET /stock-alerts/recent': delayResponse(alerts, 5000) });
    await signOut();
    await advanceTime(5000);
    expect(adapters.notifications.showStockAlert).not.toHaveBeenCalled();
  });
});

describe('a stored session', () => {
  it.each(['{"token": "tok', '{"member": null}', '[]'])('that reads %s leads to Sign in', async (storedText) => {
    const app = await launchApp();
    await app.terminate();
    await app.adapters.secureStorage.setItem('session', storedText);
    await app.launch();
    expect(getButton('Sign in')).toBeOnTheScreen();
  });
});
