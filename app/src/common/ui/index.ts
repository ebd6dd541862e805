export { Avatar } from './avatar/Avatar';
export { Button } from './buttons/Button';
export { FloatingButton } from './buttons/FloatingButton';
export { IconButton } from './buttons/IconButton';
export { Tappable } from './buttons/Tappable';
export { ChoiceGroup } from './forms/ChoiceGroup';
export { Composer } from './forms/Composer';
export { Field } from './forms/Field';
export { FieldError } from './forms/FieldError';
export {
  FormChoice,
  FormField,
  FormSubmit,
  FormToggle,
} from './forms/FormControls';
export { SearchField } from './forms/SearchField';
export { ToggleRow } from './forms/ToggleRow';
export { useDraftForm } from './forms/useDraftForm';
export {
  problemText,
  useSchemaForm,
  type SchemaForm,
} from './forms/useSchemaForm';
export { useLeaveGuard } from './forms/useLeaveGuard';
export { useSettled } from './forms/useSettled';
export { Icon, type IconName } from './icons/Icon';
export { KitRoot } from './KitRoot';
export { Badge } from './labels/Badge';
export { Chips } from './labels/Chips';
export { Count } from './labels/Count';
export type { Tone } from './labels/tones';
export { AuthorLine } from './layout/AuthorLine';
export { Banner } from './layout/Banner';
export { Card } from './layout/Card';
export { Divider } from './layout/Divider';
export { Intro } from './layout/Intro';
export { ListRow } from './layout/ListRow';
export { SectionTitle } from './layout/SectionTitle';
export { Inline, Stack } from './layout/Stack';
export { Cell } from './lists/Cell';
export { List, usePageItems } from './lists/List';
export { useQuickOpening } from './lists/useQuickOpening';
export { useTabScrollsToTop } from './lists/useTabScrollsToTop';
export { useReducedMotion } from './motion/motion';
export type { Action } from './overlays/SheetContents';
export { useSheets } from './overlays/Sheets';
export { useFailureToast, useToast } from './overlays/Toasts';
export { Photo } from './photos/Photo';
export { PhotoField } from './photos/PhotoField';
export { usePhotoPicker } from './photos/usePhotoPicker';
export {
  KeyboardAvoidingView,
  KeyboardProvider,
  type Scroller,
} from './screen/keyboard';
export { Screen, ScrollScreen } from './screen/Screen';
export { TitleBar } from './screen/TitleBar';
export { Announcer } from './states/Announcer';
export { CrashBoundary } from './states/CrashBoundary';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { errorCode, errorText, isGone } from './states/errorText';
export { GoneState } from './states/GoneState';
export { Loading } from './states/Loading';
export { OutboxNotice } from './states/OutboxNotice';
export { QueryView } from './states/QueryView';
export { useAnnouncement } from './states/useAnnouncement';
export { useFailure } from './states/useFailure';
export { LinkedText } from './typography/LinkedText';
export { Text } from './typography/Text';
export { unbroken } from './typography/unbroken';
export { usePersonName } from './typography/usePersonName';
