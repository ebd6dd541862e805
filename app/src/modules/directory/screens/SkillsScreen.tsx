import { field, limits } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormField,
  FormSubmit,
  IconButton,
  ListRow,
  ScrollScreen,
  Stack,
  Text,
  useFailureToast,
  useSchemaForm,
} from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { useSaveSkills } from '../hooks/useSaveSkills';

const newSkillInput = field.input({ skill: field.requiredText(limits.skill) });

export function SkillsScreen(): ReactElement {
  const { t } = useTranslation('directory');
  const showFailure = useFailureToast();
  const { community, membership } = useActiveCommunity();
  const { skills } = membership;
  const save = useSaveSkills(community.id);
  const form = useSchemaForm(newSkillInput, { skill: '' });

  const add = form.submitWith(async ({ skill }) => {
    if (skills.some(listed => listed.toLowerCase() === skill.toLowerCase())) {
      return form.setError('skill', { message: t('skills.repeated') });
    }
    await save.mutateAsync([...skills, skill]);
    form.reset();
  });

  function remove(skill: string): void {
    save.mutate(
      skills.filter(listed => listed !== skill),
      { onError: showFailure },
    );
  }

  return (
    <ScrollScreen title={t('skills.title')}>
      {!membership.directoryVisible && (
        <Banner
          tone="neutral"
          icon="visibility-off"
          message={t('skills.hidden')}
        />
      )}
      <Stack padded>
        <Text color="muted">
          {t('skills.intro', { max: limits.skills, community: community.name })}
        </Text>
      </Stack>
      {skills.map(skill => (
        <ListRow
          key={skill}
          icon="handyman"
          title={skill}
          action={
            <IconButton
              icon="close"
              label={t('skills.remove', { skill })}
              disabled={save.isPending}
              onPress={() => remove(skill)}
            />
          }
        />
      ))}
      {skills.length < limits.skills ? (
        <>
          <FormField
            form={form}
            name="skill"
            label={t('skills.field')}
            placeholder={t('skills.example')}
            enterKeyHint="done"
            onSubmitEditing={add}
          />
          <FormSubmit form={form} label={t('skills.add')} onPress={add} />
        </>
      ) : (
        <Banner tone="neutral" message={t('skills.full')} />
      )}
    </ScrollScreen>
  );
}
