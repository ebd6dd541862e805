import type { InfoEntryInput } from '@doorstep/contract';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  expect,
  makePdf,
  networkOf,
  test,
  testFromScratch,
  type TestCommunity,
} from './support';
import { answer, press, type } from './support/accounts';

const add = ({ referent, params }: TestCommunity, entry: InfoEntryInput) =>
  referent.call('createInfo', {
    params,
    body: { ...entry, clientId: randomUUID() },
  });

const stored = async ({ referent, params }: TestCommunity) =>
  (await referent.call('listInfo', { params })).items;

async function startEntry(page: Page, section: string, title?: string) {
  await press(page, 'Add information');
  await answer(page, section);
  if (title) await type(page, 'Title', title);
}

async function attach(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Attach a PDF or a photo/);
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

/** The headings as the eye meets them. */
const headingsFromTop = (page: Page, level: number) =>
  page
    .getByRole('heading', { level })
    .evaluateAll(headings =>
      headings
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(heading => heading.textContent),
    );

testFromScratch(
  'acceptance 7: a referent adds a bin day for Tuesday, and a member sees it under Bin days',
  async ({ community, open }) => {
    const member = await open(await community.addMember('Ana'), '/info');
    await expect(
      member.getByText("Your referent hasn't added information yet."),
    ).toBeVisible();
    await expect(
      member.getByRole('button', { name: 'Add information' }),
    ).toHaveCount(0);

    const referent = await open(community.referent, '/info');
    await expect(
      referent.getByText("Add your building's information."),
    ).toBeVisible();
    await startEntry(referent, 'Bin days', 'Recycling');
    await referent.getByRole('radio', { name: 'Tuesday' }).click();
    await press(referent, 'Save');

    await expect(
      member.getByRole('heading', { name: 'Bin days' }),
    ).toBeVisible();
    await expect(
      member.getByRole('heading', { name: 'Recycling' }),
    ).toBeVisible();
    await expect(member.getByText('Tuesday')).toBeVisible();
    await expect(member.getByRole('button', { name: /^Options/ })).toHaveCount(
      0,
    );
    expect(await stored(community)).toMatchObject([
      { section: 'bins', weekday: 2 },
    ]);
  },
);

testFromScratch(
  'the seven sections come in order, with bin days by weekday, and stay readable offline',
  async ({ community, open }) => {
    await add(community, { section: 'bins', title: 'Glass', weekday: 6 });
    await add(community, { section: 'bins', title: 'Paper', weekday: 1 });
    for (const section of [
      'contacts',
      'welcome',
      'suppliers',
      'documents',
      'codes',
    ] as const) {
      await add(community, {
        section,
        title: `Our ${section}`,
        body: 'Some text',
      });
    }
    await add(community, {
      section: 'rules',
      title: 'Quiet',
      body: `${'Hush. '.repeat(80)}The end.`,
    });
    const page = await open(await community.addMember('Ana'), '/info', {
      viewport: { width: 390, height: 2000 },
    });
    await expect
      .poll(() => headingsFromTop(page, 2))
      .toEqual([
        'Access codes',
        'Documents',
        'Rules',
        'Bin days',
        'Supplier contacts',
        'Welcome guide',
        'Useful contacts',
      ]);
    expect((await headingsFromTop(page, 3)).slice(3, 5)).toEqual([
      'Paper',
      'Glass',
    ]);

    await networkOf(page).airplaneMode();
    await page.getByRole('tab', { name: 'Feed' }).click();
    await page.getByRole('tab', { name: 'Info' }).click();
    await expect(page.getByText('The end.')).toHaveCount(0);
    await press(page, 'Read all');
    await expect(page.getByText('The end.')).toBeVisible();
  },
);

testFromScratch(
  'an access code is hidden until tapped, and again after leaving',
  async ({ community, open }) => {
    await add(community, { section: 'codes', title: 'Gate', body: 'K4521B' });
    const page = await open(await community.addMember('Ana'), '/info');
    await expect(page.getByText('Tap to show')).toBeVisible();
    expect(await page.content()).not.toContain('K4521B');

    await press(page, 'Show code: Gate');
    await expect(page.getByText('K4521B')).toBeVisible();
    await page.getByRole('tab', { name: 'Help' }).click();
    await page.getByRole('tab', { name: 'Info' }).click();
    await expect(page.getByText('Tap to show')).toBeVisible();
    expect(await page.content()).not.toContain('K4521B');
  },
);

test('a phone number calls', async ({ community, open }) => {
  await add(community, {
    section: 'suppliers',
    title: 'Lift',
    phone: '+33 (0)4 65 71 20 10',
  });
  const page = await open(await community.addMember('Ana'), '/info');
  await page.evaluate(() => {
    window.open = url => ((document.body.dataset.opened = String(url)), null);
  });
  await press(page, /^Call Lift/);
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened',
    'tel:+33465712010',
  );
});

testFromScratch(
  'a referent mends a mistake on the form, keeps a draft, edits and deletes',
  async ({ community, open }) => {
    const page = await open(community.referent, '/info');
    await startEntry(page, 'Useful contacts', 'Caretaker');
    await type(page, 'Phone number', 'ring twice');
    await press(page, 'Save');
    await expect(page.getByText('Enter a phone number.')).toBeVisible();
    await press(page, 'Back');
    await startEntry(page, 'Useful contacts');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
      'Caretaker',
    );
    await type(page, 'Phone number', '06 39 98 12 34');
    await press(page, 'Save');

    await press(page, 'Options for Caretaker');
    await answer(page, 'Edit');
    await type(page, 'Title', 'Lodge');
    await press(page, 'Save');
    await press(page, 'Options for Lodge');
    expect(await stored(community)).toMatchObject([
      { title: 'Lodge', phone: '06 39 98 12 34' },
    ]);
    await answer(page, 'Delete');
    await expect(page.getByText('Delete “Lodge”?')).toBeVisible();
    await answer(page, 'Delete');
    await expect(
      page.getByText("Add your building's information."),
    ).toBeVisible();

    await startEntry(page, 'Useful contacts');
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  },
);

testFromScratch(
  'what a referent writes offline waits, can be corrected, and arrives once',
  async ({ community, open }) => {
    await add(community, { section: 'codes', title: 'Gate', body: '1111' });
    const page = await open(community.referent, '/info');
    await expect(page.getByText('Tap to show')).toBeVisible();
    await networkOf(page).airplaneMode();

    await startEntry(page, 'Rules', 'Quiet huors');
    await press(page, 'Save');
    await expect(page.getByText('No connection – will retry')).toBeVisible();
    await press(page, 'Edit');
    await type(page, 'Title', 'Quiet hours');
    await press(page, 'Save');
    await press(page, 'Options for Gate');
    await answer(page, 'Edit');
    await type(page, 'Code', '2222');
    await press(page, 'Save');
    await expect(page.getByText('No connection – will retry')).toHaveCount(2);

    await networkOf(page).restore();
    await expect(page.getByRole('button', { name: /^Options/ })).toHaveCount(2);
    expect(await stored(community)).toMatchObject([
      { body: '2222' },
      { title: 'Quiet hours' },
    ]);
  },
);

testFromScratch(
  'a document uploads with progress and keeps its name; a file that is none says why',
  async ({ community, open }) => {
    const page = await open(community.referent, '/info');
    await startEntry(page, 'Documents', 'Minutes');
    await press(page, 'Save');
    await expect(page.getByText('Attach the document.')).toBeVisible();
    await attach(page, 'Notes.pdf', Buffer.from('plain text'));
    await press(page, 'Save');
    await expect(page.getByText(/This file cannot be read/)).toBeVisible();

    let release = () => {};
    const held = new Promise<void>(resolve => (release = resolve));
    await page.context().route('**/uploads', async route => {
      await held;
      await route.continue();
    });
    await press(page, 'Edit');
    await press(page, 'Remove file');
    await attach(page, 'Procès-verbal 2027.pdf', makePdf());
    await press(page, 'Save');
    await expect(
      page.getByRole('progressbar', { name: /Uploading/ }),
    ).toBeVisible();
    release();
    await expect(
      page.getByRole('button', { name: 'Open Procès-verbal 2027.pdf' }),
    ).toBeEnabled();
    expect(await stored(community)).toMatchObject([
      { title: 'Minutes', fileName: 'Procès-verbal 2027.pdf' },
    ]);
  },
);
