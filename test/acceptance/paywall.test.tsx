import { screen } from 'expo-router/testing-library';
import { SLOW_DELAY_MS } from '@dev/membership.fake';
import {
  changeMembership,
  JOIN_YEARLY_LABEL,
  LAPSED_DATA,
  launchApp,
  MEMBER_DATA,
  NEW_USER_DATA,
  type MembershipState,
} from '@test/membership';
import { press } from '@test/press';
import { advanceTimers, readSavedData } from '@test/render-app';

describe('the Paywall', () => {
  it('advertises the trial to an eligible user', async () => {
    await launchApp(NEW_USER_DATA, '/paywall');
    expect(
      screen.getByRole('radio', { name: 'Yearly, $29.99 a year, 2 weeks free, Save 37%' }),
    ).toBeChecked();
    expect(screen.getByText('2 weeks free, then $29.99 a year.')).toBeOnTheScreen();
  });

  it('does not mention a trial to an ineligible user', async () => {
    await launchApp(LAPSED_DATA, '/paywall');
    expect(screen.queryByText(/free|trial/i)).toBeNull();
  });

  it('buys the selected plan', async () => {
    const services = await launchApp(LAPSED_DATA, '/paywall');
    await press(/^Monthly/, 'radio');
    await press('Join for $3.99 a month');
    expect((await readSavedData(services)).membership).toMatchObject({
      status: 'active',
      productId: 'com.example.petdolist.monthly',
    });
  });

  it('wakes the pet on Home', async () => {
    await launchApp(LAPSED_DATA);
    await press('Wake up');
    await press(JOIN_YEARLY_LABEL);
    await press('Continue');
    expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
  });

  it('can be closed while the plans load', async () => {
    await launchApp(LAPSED_DATA, '/paywall', { isSlow: true });
    expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();
    await press('Close');
    expect(screen).toHavePathname('/');
  });

  it('is busy during a slow purchase', async () => {
    await launchApp(LAPSED_DATA, '/paywall', { isSlow: true });
    await advanceTimers(SLOW_DELAY_MS);
    await press(JOIN_YEARLY_LABEL);
    expect(screen.getByRole('button', { name: JOIN_YEARLY_LABEL })).toBeBusy();
  });

  it('loads the plans on a retry', async () => {
    const { membership } = await launchApp(LAPSED_DATA, '/paywall', { isUnreachable: true });
    expect(screen.getByText('Plans aren’t available')).toBeOnTheScreen();
    membership.state.setState({ isUnreachable: false });
    await press('Try again');
    expect(screen.getByRole('button', { name: JOIN_YEARLY_LABEL })).toBeOnTheScreen();
  });

  it.each<[string, MembershipState, string]>([
    [JOIN_YEARLY_LABEL, { purchaseOutcome: 'cancelled' }, 'Purchase canceled'],
    [JOIN_YEARLY_LABEL, { purchaseOutcome: 'declined' }, 'That didn’t go through'],
    [JOIN_YEARLY_LABEL, { purchaseOutcome: 'pending' }, 'Waiting for approval'],
    [JOIN_YEARLY_LABEL, { isUnreachable: true }, 'Can’t reach the App Store'],
    ['Restore', {}, 'Nothing to restore'],
    ['Restore', { purchaseOutcome: 'cancelled' }, 'Restore didn’t finish'],
    ['Restore', { isUnreachable: true }, 'Can’t reach the App Store'],
  ])('on "%s" with %j says "%s" and keeps the status', async (button, membershipState, title) => {
    const services = await launchApp(LAPSED_DATA, '/paywall');
    services.membership.state.setState(membershipState);
    await press(button);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect((await readSavedData(services)).membership).toMatchObject(LAPSED_DATA.membership);
  });

  it('confirms a pending purchase when it is approved', async () => {
    const { membership } = await launchApp(LAPSED_DATA, '/paywall', { purchaseOutcome: 'pending' });
    await press(JOIN_YEARLY_LABEL);
    await changeMembership(membership.approvePendingPurchase);
    expect(screen.getByRole('heading', { name: 'Buddy is awake' })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy', 'https://example.com/privacy'],
  ])('opens %s', async (name, url) => {
    const { links } = await launchApp(LAPSED_DATA, '/paywall');
    await press(name);
    expect(links.state.getState().openedUrls).toEqual([url]);
  });

  it('shows the address of a link that does not open', async () => {
    const { links } = await launchApp(LAPSED_DATA, '/paywall');
    links.state.setState({ canOpen: false });
    await press('Terms');
    expect(screen.getByText(/It’s at https:\/\/example.com\/terms/)).toBeOnTheScreen();
  });
});

describe('the membership in You', () => {
  it('says when the 7 free days end', async () => {
    await launchApp(NEW_USER_DATA, '/you');
    expect(screen.getByText(/^Everything works until Jan 18, 2027/)).toBeOnTheScreen();
  });

  it('restores a membership', async () => {
    await launchApp(NEW_USER_DATA, '/you', {
      entitlement: MEMBER_DATA.membership,
      isRestoreRequired: true,
    });
    await press('Restore purchases');
    expect(screen.getByText('Active until Jan 11, 2028.')).toBeOnTheScreen();
  });

  it('opens the subscription sheet', async () => {
    const { membership } = await launchApp(MEMBER_DATA, '/you');
    await press('Manage subscription');
    expect(membership.state.getState().manageCount).toBe(1);
  });

  it('points to Settings when the subscription sheet does not open', async () => {
    await launchApp(MEMBER_DATA, '/you', { isUnreachable: true });
    await press('Manage subscription');
    expect(screen.getByText(/^The App Store didn’t open/)).toBeOnTheScreen();
  });
});
