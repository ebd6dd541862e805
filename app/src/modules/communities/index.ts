import type { SyncModule } from '~/services';
import { changeToggles } from './service/toggles';

export { CommunitySettings } from './components/CommunitySettings';
export { LastReferentWarnings } from './components/LastReferentWarnings';
export { LeaveRow } from './components/LeaveRow';
export { useCommunityPicker } from './hooks/useCommunityPicker';
export { useDepartureNotice } from './hooks/useDepartureNotice';
export { useFreshCounts } from './hooks/useFreshCounts';
export { HandoverScreen } from './screens/HandoverScreen';
export { JoinScreen } from './screens/JoinScreen';
export { ProfileScreen } from './screens/ProfileScreen';

export const communitiesSync: SyncModule = { outbox: [changeToggles] };
