import { launchUrl } from './launchUrl';

/** Resolves with false where the link is of another scheme, or nothing can open it. */
export async function openExternal(url: string): Promise<boolean> {
  const [, scheme, rest] =
    /^(https?:\/\/|tel:|mailto:)(.+)$/i.exec(url.trim()) ?? [];
  if (!scheme) return false;
  // Android matches schemes in lower case only.
  return launchUrl(scheme.toLowerCase() + rest).then(
    () => true,
    () => false,
  );
}
