import { createLeague, getLeague, joinLeague } from '@combat/contract';

import { expect, submitSignInForm, test } from '../support/browser-fixtures';

test.use({ hasDemoData: false });

test('a guest joins a league by its link, leaves it, then creates one and removes a member', async ({
  page,
  server,
}) => {
  const friend = await server.createUser({ displayName: 'Ana' });
  const league = await friend.call(createLeague, { body: { name: 'Lisbon Gym' } });
  const { inviteCode } = await friend.call(getLeague, { params: league, query: {} });
  const members = page.getByRole('region', { name: 'League leaderboard' }).getByRole('group');

  await page.goto(`/leagues/join/${inviteCode}`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(page, server, 'fan@example.com');
  await page.getByRole('button', { name: 'Join league' }).click();
  await expect(members).toHaveText([/AnaOwner/, /You/]);

  await page.getByRole('button', { name: 'Leave league' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No leagues yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Join with a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code or link' }).fill('0000-0000');
  await page.getByRole('button', { name: 'Join league' }).click();
  await expect(page.getByRole('alert')).toContainText('No league has this code');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Create a league' }).click();
  await page.getByRole('textbox', { name: 'League name' }).fill('Office League');
  await page.getByRole('button', { name: 'Create league' }).click();
  const code = await page
    .getByRole('group', { name: 'Invite code' })
    .getByText(/^\w{8}$/)
    .innerText();
  await friend.call(joinLeague, { body: { code } });
  await page.getByRole('button', { name: 'Remove Ana' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(members).toHaveText([/You · Owner/]);
});
