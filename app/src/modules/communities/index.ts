export { useCommunityPicker } from './hooks/useCommunityPicker';
