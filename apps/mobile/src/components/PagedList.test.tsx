import { buildOrder, buildPage } from '../testing/builders';
import { chooseOption, getButton } from '../testing/interactions';
import { launchApp } from '../testing/testApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 200, width: 400, height: 100 } } };

const findLayoutHandler = (element: ReturnType<typeof getButton>): ((event: object) => void) =>
  element.props.onLayout ?? findLayoutHandler(element.parent!);

it.each([0, 1])('accepts a layout event of the third row after the list shrank to %d rows', async (rowCount) => {
  const orders = [3, 2, 1].map((number) => buildOrder({ number, status: 'delivered' }));
  const { server } = await launchApp({ 'GET /orders': buildPage(orders) });
  const handleLayout = findLayoutHandler(getButton(/#1 /));

  server.setResponses({ 'GET /orders': buildPage(orders.slice(0, rowCount)) });
  await chooseOption('Delivered');

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
