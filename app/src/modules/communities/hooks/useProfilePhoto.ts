import { useMe, useServices, type LocalFile } from '~/services';

export interface ProfilePhoto {
  storedUrl: string | null;
  picked: LocalFile | null;
  change: (photo: LocalFile | null) => void;
  /** Gives the `photoUrl` to save: a new one, null to remove it, or undefined to keep it. */
  upload: () => Promise<string | null | undefined>;
}

/** `choice` is undefined until a photo is picked, and null once removed. */
export function useProfilePhoto(
  choice: LocalFile | null | undefined,
  change: ProfilePhoto['change'],
): ProfilePhoto {
  const { api } = useServices();
  const { photoUrl } = useMe();
  return {
    storedUrl: choice === undefined ? photoUrl : null,
    picked: choice ?? null,
    change,
    upload: async () => choice && (await api.upload(choice)).url,
  };
}
