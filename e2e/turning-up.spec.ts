import { text } from 'node:stream/consumers';
import { HOUR } from '#core/time.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { button, link, shown } from './harness/locators.ts';
import { agreeToReveal } from './harness/steps.ts';
import { expect, test } from './harness/test.ts';

test('"Still coming?" frees a spot in one tap, and the waitlist fills it', async ({
  world,
  member,
  open,
}) => {
  const guest = await member('Gus');
  const { path } = await hostMoment(
    world,
    await member('Hugo'),
    {
      spots: 2,
      startsInMs: 5 * HOUR,
    },
    [guest],
  );
  const wanda = await open(await member('Wanda'), path);
  await button(wanda, 'Join the waitlist').click();
  await agreeToReveal(wanda);
  await expect(shown(wanda, /You’re number 1 in line/)).toBeVisible();
  await expect(shown(wanda, 'Full').first()).toBeVisible();

  await world.advance(3 * HOUR);
  await button(await open(guest, '/moments'), 'Free my spot').click();
  await expect(link(wanda, 'Open chat')).toBeVisible();
});

test('a guest gets a calendar event, directions and a message for a friend', async ({
  world,
  member,
  open,
}) => {
  const guest = await member('Gus');
  const { path } = await hostMoment(world, await member('Hugo'), { startsInMs: HOUR }, [guest]);
  const page = await open(guest, path, { userAgent: 'Mozilla/5.0 (iPhone)' });
  // Stand-ins for the share sheet and the maps app, which a headless browser lacks.
  const handedOver = [];
  await page.exposeFunction('handOver', (given) => handedOver.push(given));
  await page.evaluate(() => {
    navigator.share = ({ text }) => window.handOver(text);
    window.open = (url) => window.handOver(url);
  });

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const calendar = await text(await (await download).createReadStream());
  expect(calendar).toContain('SUMMARY:Coffee and a chat');
  expect(calendar).toContain('DTSTART:20270301T100000Z');

  await button(page, 'Directions').click();
  await button(page, /^Tell a friend/).click();
  await expect
    .poll(() => handedOver)
    .toEqual([
      expect.stringContaining('maps.apple.com/?daddr=48.85660,2.35220'),
      expect.stringContaining('at Corner Café, on 1 March 2027 from 11:00 to 13:00'),
    ]);
});
