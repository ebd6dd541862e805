/** expo-linking would leave the app for the page, in the same tab. */
export async function launchUrl(url: string): Promise<void> {
  const target = url.startsWith('http') ? '_blank' : '_self';
  window.open(url, target, 'noopener,noreferrer');
}
