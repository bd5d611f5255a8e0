import { buildOrder, buildPage } from '../../testing/builders';
import { getHeading, pressButton } from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const launchWithUnrenderableOrder = () => {
  jest.spyOn(console, 'error').mockImplementation();
  return launchApp({ 'GET /orders': buildPage([buildOrder({ created_at: 'not a timestamp' })]) });
};

it('replaces a screen that fails to render with a message', async () => {
  await launchWithUnrenderableOrder();
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
});

it('reloads the data on Retry', async () => {
  const { server } = await launchWithUnrenderableOrder();
  server.setResponses({ 'GET /orders': buildPage([]) });
  await pressButton('Retry');
  expect(getHeading('No orders yet')).toBeOnTheScreen();
});
