import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  FormField,
  IconButton,
  Inline,
  usePhotoPicker,
  type SchemaForm,
} from '~/common/ui';
import type { ProfilePhoto } from '../hooks/useProfilePhoto';

interface ProfileValues {
  displayName: string;
  unitLabel?: string | null;
}

interface Props<Values extends ProfileValues> {
  form: SchemaForm<Values>;
  photo: ProfilePhoto;
}

export function ProfileFields<Values extends ProfileValues>({
  form,
  photo,
}: Props<Values>): ReactElement {
  const { t } = useTranslation(['communities', 'common']);
  const pick = usePhotoPicker({ square: true });
  const displayName = 'displayName' as Path<Values>;
  const unitLabel = 'unitLabel' as Path<Values>;
  const name = String(useWatch({ control: form.control, name: displayName }));
  const hasPhoto = Boolean(photo.picked ?? photo.storedUrl);
  return (
    <>
      <Inline padded gap="m">
        <Avatar
          name={name}
          photoUrl={photo.storedUrl}
          localUri={photo.picked?.uri}
          size={72}
        />
        <Inline>
          <Button
            compact
            variant="outlined"
            label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
            onPress={() => pick(photo.change)}
          />
          {hasPhoto && (
            <IconButton
              icon="delete-outline"
              label={t('common:photo.remove')}
              onPress={() => photo.change(null)}
            />
          )}
        </Inline>
      </Inline>
      <FormField
        form={form}
        name={displayName}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(unitLabel)}
      />
      <FormField
        form={form}
        name={unitLabel}
        label={t('profile.unit')}
        optional
      />
    </>
  );
}
