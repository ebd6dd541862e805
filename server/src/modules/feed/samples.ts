import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { storeSample } from '../files';
import { postNews } from './news';

function drawCourtyard(): string {
  const windows = Array.from({ length: 18 }, (_, at) => {
    const fill = at % 5 === 1 ? '#FFD98A' : '#5B7C99';
    return `<rect x="${110 + (at % 6) * 176}" y="${70 + Math.floor(at / 6) * 190}" width="100" height="130" rx="6" fill="${fill}" stroke="#FFF8EC" stroke-width="10"/>`;
  });
  const planters = [150, 700].map(
    x =>
      `<circle cx="${x + 80}" cy="690" r="75" fill="#4E8B57"/><circle cx="${x + 175}" cy="655" r="95" fill="#3B7547"/><circle cx="${x + 275}" cy="695" r="70" fill="#68A063"/><rect x="${x}" y="720" width="350" height="110" rx="10" fill="#A9623F"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><rect width="1200" height="900" fill="#EBCFA8"/><rect y="780" width="1200" height="120" fill="#B9B2A6"/>${windows.join('')}${planters.join('')}</svg>`;
}

export async function addSamples(
  ctx: Context,
  { communityId, referentId }: Sample,
): Promise<void> {
  const { default: sharp } = await import('sharp');
  const picture = await sharp(Buffer.from(drawCourtyard())).png().toBuffer();
  const day = DateTime.fromMillis(ctx.clock.now())
    .plus({ days: 10 })
    .toISODate();
  const posts = [
    {
      title: 'Planting day in the courtyard',
      body: 'The two new planters have arrived. We have soil, herbs and gloves: bring yourself, and cake if you can.',
      eventStart: `${day}T10:30`,
      place: 'The courtyard',
      imageUrl: await storeSample(ctx, referentId, 'Courtyard.png', picture),
    },
    {
      title: 'Welcome to this sample building',
      body: 'Its residents and their posts are invented, so try anything: ask for help, write to a neighbour, raise an alert.',
    },
  ];
  for (const post of posts) {
    await postNews(ctx, referentId, communityId, {
      ...post,
      clientId: randomUUID(),
    });
  }
}
