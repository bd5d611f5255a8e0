import type { Promotion, Schemas } from '@tendero/api';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildPage, buildStaff, createBuilder, NOW } from '../../testing/builders';
import { advanceTime, chooseOption, enterText, getButton, getHeading, pressButton } from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const EMOJI = '\u{1F600}';

const buildAudiences = createBuilder<Schemas['Audiences']>({
  recipient_count: 30,
  cities: [{ city: 'Cali', recipient_count: 8 }],
  retry_after_seconds: 0,
});

const buildPromotion = createBuilder<Promotion>({
  id: 'promotion-1',
  body: 'Fresh bread',
  audience_city: null,
  sent_by: 'member-2',
  sent_at: NOW,
  recipients: 30,
  delivered: 0,
  status: 'queued',
  failure_reason: null,
});

const openPromotions = async (audiences = buildAudiences(), history: Promotion[] = []) => {
  const app = await launchApp(
    {
      'GET /promotions/audiences': audiences,
      'GET /promotions': buildPage(history),
      'POST /promotions': buildPromotion(),
    },
    buildStaff('promotions'),
  );
  await pressButton(/Promotions/);
  return app;
};

describe('the message', () => {
  it('is accepted at 160 code points', async () => {
    await openPromotions();
    await enterText('Message', 'a'.repeat(159) + EMOJI);
    expect(screen.getByText('160/160')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  it("is refused at 161 code points, with the counter in the error's color", async () => {
    await openPromotions();
    await enterText('Message', 'a'.repeat(160) + EMOJI);
    const { color } = StyleSheet.flatten(screen.getByText('Use 160 characters or fewer').props.style);
    expect(screen.getByText('161/160')).toHaveStyle({ color });
    expect(getButton('Send')).toBeDisabled();
  });

  it('is refused when it is only whitespace', async () => {
    await openPromotions();
    await enterText('Message', ' \n ');
    expect(getButton('Send')).toBeDisabled();
  });
});

describe('sending', () => {
  it('confirms with the recipient count of the chosen city', async () => {
    const { server } = await openPromotions();
    await enterText('Message', ' Fresh bread ');
    await chooseOption('One city');
    await chooseOption(/Cali/);
    await pressButton('Send');
    expect(getHeading('Send to 8 customers?')).toBeOnTheScreen();
    await pressButton('Send now');
    expect(server.getBodies('POST /promotions')).toEqual([{ body: 'Fresh bread', audience_city: 'Cali' }]);
  });

  it('is disabled with no recipients', async () => {
    await openPromotions(buildAudiences({ recipient_count: 0, cities: [] }));
    await enterText('Message', 'Fresh bread');
    expect(screen.getByText('No customers can receive notifications yet')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('is disabled until the wait since the last promotion ends', async () => {
    await openPromotions(buildAudiences({ retry_after_seconds: 5 }));
    await enterText('Message', 'Fresh bread');
    expect(screen.getByText(/^You can send another in 0:0\d$/)).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
    await advanceTime(5000);
    expect(getButton('Send')).toBeEnabled();
  });
});

describe('the history', () => {
  it('moves from queued to sent by itself', async () => {
    const { server } = await openPromotions(buildAudiences(), [buildPromotion({ status: 'queued' })]);
    server.setResponses({ 'GET /promotions': buildPage([buildPromotion({ status: 'sent', delivered: 28 })]) });
    await advanceTime(2000);
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(screen.getByText(/28 of 30 delivered/)).toBeOnTheScreen();
  });

  it('says why a promotion failed', async () => {
    await openPromotions(buildAudiences(), [buildPromotion({ status: 'failed', failure_reason: 'gateway_refused' })]);
    expect(screen.getByText('The notification service refused it.')).toBeOnTheScreen();
  });
});
