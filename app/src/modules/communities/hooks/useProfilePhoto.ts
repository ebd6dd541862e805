import { useState } from 'react';
import { useMe, useServices, type LocalFile } from '~/services';

export interface ProfilePhoto {
  storedUrl: string | null;
  picked: LocalFile | null;
  change: (photo: LocalFile | null) => void;
  /** Gives the `photoUrl` to save: a new one, null to remove it, or undefined to keep it. */
  upload: () => Promise<string | null | undefined>;
}

export function useProfilePhoto(): ProfilePhoto {
  const { api } = useServices();
  const { photoUrl } = useMe();
  const [choice, change] = useState<LocalFile | null | undefined>(undefined);
  return {
    storedUrl: choice === undefined ? photoUrl : null,
    picked: choice ?? null,
    change,
    upload: async () => choice && (await api.upload(choice)).url,
  };
}
