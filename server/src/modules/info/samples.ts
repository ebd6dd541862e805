import { randomUUID } from 'node:crypto';
import type { InfoEntryInput } from '@doorstep/contract';
import type { Context } from '../../platform/context';
import type { Sample } from '../../platform/module';
import { storeSample } from '../files';
import { addEntry } from './entries';
import { samplePdf } from './sample-pdf';

// The phone numbers are from the ranges that France keeps for fiction.
const entries: InfoEntryInput[] = [
  { section: 'codes', title: 'Front door', body: '4521B' },
  { section: 'codes', title: 'Bike room', body: '7730, then the key symbol' },
  {
    section: 'rules',
    title: 'Quiet hours',
    body: 'Keep the noise down from 22:00 to 7:00. Drilling and other loud work are for weekdays, and Saturday mornings.',
  },
  {
    section: 'rules',
    title: 'Stairs and landings',
    body: 'They are the way out in a fire. Bikes and pushchairs go in the bike room.',
  },
  { section: 'bins', title: 'Household waste', weekday: 1, body: 'Grey bins' },
  {
    section: 'bins',
    title: 'Recycling',
    weekday: 4,
    body: 'Yellow bins. Flatten your boxes.',
  },
  {
    section: 'suppliers',
    title: 'Lift breakdowns',
    phone: '04 65 71 20 10',
    body: 'Day and night',
  },
  {
    section: 'suppliers',
    title: 'Plumber and heating',
    phone: '04 65 71 20 11',
  },
  {
    section: 'welcome',
    title: 'Moving in',
    body: 'Welcome to this sample building. Ask the caretaker for your letterbox label and a key to the bike room, then say hello under Help: someone will lend you a trolley.',
  },
  {
    section: 'contacts',
    title: 'Caretaker',
    phone: '06 39 98 12 34',
    body: 'In the lodge on weekdays, 8:00 to 12:00',
  },
];

const minutes = [
  'Minutes of the general meeting',
  'A sample document, for a sample building.',
  '',
  '1. The accounts for last year were approved.',
  '2. The stairwell will be repainted in the spring.',
  '3. The courtyard gets two planters and a compost bin.',
  '4. The council will seek three quotes for the roof.',
];

export async function addSamples(
  ctx: Context,
  { communityId, referentId }: Sample,
): Promise<void> {
  const fileUrl = await storeSample(
    ctx,
    referentId,
    'General meeting.pdf',
    samplePdf(minutes),
  );
  const document = {
    section: 'documents',
    title: 'Minutes of the general meeting',
    fileUrl,
  } as const;
  for (const entry of [...entries, document]) {
    await addEntry(ctx, referentId, communityId, {
      ...entry,
      clientId: randomUUID(),
    });
  }
}
