import { expect, test } from './support';
import { say, untilConnected } from './support/messages';

test('notifications take the language of the device in use', async ({
  community,
  open,
}) => {
  const ana = await community.addMember('Ana', { language: 'en' });
  const page = await open(ana, '/feed', { locale: 'fr-FR' });
  await untilConnected(page);
  await expect.poll(async () => (await ana.call('getMe')).language).toBe('fr');

  await say(community, community.referent, ana, 'Bonjour');
  await expect(page.getByText('Vous a envoyé un message')).toBeVisible();
});
