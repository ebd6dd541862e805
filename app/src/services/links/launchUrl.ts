export { openURL as launchUrl } from 'expo-linking';
