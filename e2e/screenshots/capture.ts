// Draws the README's pictures from the sample data: npm run screenshots
import { join } from 'node:path';

import sharp from 'sharp';

import { listConversations } from '../../contract/src/chat/conversations';
import { searchListings } from '../../contract/src/discovery/search';
import { expect, test } from '../support/fixtures';

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [390 * SCALE, 844 * SCALE, 24];
const GROUNDS = { light: '#DDE1E6', dark: '#33333B' };
const CORNERS = Buffer.from(`<svg><rect width="${WIDTH}" height="${HEIGHT}" rx="36"/></svg>`);

test.use({ samples: true });

test('five screens, light and dark', async ({ signUp }) => {
  const { page, open, api } = await signUp({ email: 'student@sample.example' }, { deviceScaleFactor: SCALE });
  const [listing] = (await api(searchListings, { query: { kind: 'internship', q: 'working student data' } }))
    .items;
  const [group] = (await api(listConversations, { query: { q: 'interview' } })).items;
  const screens = [
    ['/', 'For you'],
    ['/search?tab=internship&q=data+analist', 'results for'],
    [`/opportunities/${listing.id}`, 'How you fit'],
    ['/messages', group.title],
    [`/conversations/${group.id}`, 'Thursday at 5'],
  ];

  const shots = { light: [] as Buffer[], dark: [] as Buffer[] };
  for (const [route, text] of screens) {
    await open(route);
    await expect(page.getByText(text).first()).toBeVisible();
    await page.waitForLoadState('networkidle');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(500);
      const rounded = sharp(await page.screenshot()).composite([{ input: CORNERS, blend: 'dest-in' }]);
      shots[colorScheme].push(await rounded.toBuffer());
    }
  }

  for (const scheme of ['light', 'dark'] as const) {
    const size = { width: GAP + screens.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: GROUNDS[scheme] } })
      .composite(
        shots[scheme].map((input, place) => ({ input, left: GAP + place * (WIDTH + GAP), top: GAP })),
      )
      .png({ palette: true })
      .toFile(join(__dirname, `../../docs/screens-${scheme}.png`));
  }
});
