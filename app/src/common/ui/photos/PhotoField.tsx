import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '~/services';
import { ListRow } from '../layout/ListRow';
import { Stack } from '../layout/Stack';
import { AttachedPhoto } from './AttachedPhoto';
import { usePhotoPicker } from './usePhotoPicker';

interface Props {
  photo: LocalFile | null;
  /** The photo that the record already has, when editing. */
  storedUrl?: string | null;
  /** Null means that the photo, stored or new, was removed. */
  onChange: (photo: LocalFile | null) => void;
}

/** A form's optional photo. */
export function PhotoField({
  photo,
  storedUrl,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pick = usePhotoPicker();
  if (!photo && !storedUrl)
    return (
      <ListRow
        icon="add-photo-alternate"
        title={t('photo.add')}
        onPress={() => pick(onChange)}
      />
    );
  return (
    <Stack padded>
      <AttachedPhoto
        url={storedUrl}
        localUri={photo?.uri}
        height={120}
        onRemove={() => onChange(null)}
      />
    </Stack>
  );
}
