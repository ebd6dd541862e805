export function checkedServerUrl(
  setting: string | undefined,
  isDevelopment: boolean,
): string {
  const url = setting?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/./.test(url)) {
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to your Doorstep server's address, such as https://doorstep.example.org",
    );
  }
  if (!isDevelopment && !url.startsWith('https:')) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL must start with https://, except in a development build',
    );
  }
  return url;
}
