import { useTranslation } from 'react-i18next';
import { pickPhoto, type LocalFile } from '~/services';
import { useSheets } from '../overlays/Sheets';
import { useToast } from '../overlays/Toasts';

/** Asks camera or library, then opens it. If access is refused, the post goes on without a photo. */
export function usePhotoPicker({ square }: { square?: boolean } = {}): (
  onPicked: (photo: LocalFile) => void,
) => void {
  const { t } = useTranslation();
  const { showMenu } = useSheets();
  const toast = useToast();

  return onPicked => {
    async function open(from: 'library' | 'camera'): Promise<void> {
      const result = await pickPhoto({ from, square }).catch(() => null);
      if (!result) return toast(t(`photo.failed.${from}`), { tone: 'danger' });
      if (result.status === 'picked') onPicked(result.file);
      if (result.status === 'refused') toast(t(`photo.refused.${from}`));
    }
    showMenu({
      title: t('photo.add'),
      actions: [
        {
          icon: 'photo-library',
          label: t('photo.library'),
          onPress: () => open('library'),
        },
        {
          icon: 'photo-camera',
          label: t('photo.camera'),
          onPress: () => open('camera'),
        },
      ],
    });
  };
}
