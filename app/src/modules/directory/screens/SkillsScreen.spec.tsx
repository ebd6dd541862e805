import { fireEvent, screen } from '@testing-library/react-native';
import { aResidence, renderWithServices } from '~/testing';
import { SkillsScreen } from './SkillsScreen';

async function openSkills(skills: string[]) {
  const world = await renderWithServices(<SkillsScreen />, {
    memberships: [aResidence({ membership: { skills } })],
  });
  world.api.answer({
    updateMembership({ body }) {
      const residence = aResidence({ membership: { skills: body.skills } });
      world.api.memberships = [residence];
      return residence.membership;
    },
  });
  return world;
}

function add(skill: string) {
  fireEvent.changeText(
    screen.getByLabelText('Something you can help with'),
    skill,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
}

test('the fifth skill fills the list', async () => {
  await openSkills(['A', 'B', 'C', 'D']);

  add(' Baking ');

  expect(
    await screen.findByRole('button', { name: 'Remove Baking' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Your list is full/)).toBeOnTheScreen();
});

test.each([
  ['BAKING', 'This is already in your list.'],
  ['x'.repeat(31), 'Use at most 30 characters.'],
])('%s is refused, and stays typed', async (typed, reason) => {
  const { api } = await openSkills(['Baking']);

  add(typed);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(typed)).toBeOnTheScreen();
  expect(api.callsTo('updateMembership')).toEqual([]);
});
