import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Help: undefined;
  Info: undefined;
  Messages: undefined;
};

/** Every screen and what it takes. Params are strings; only those that navigation/places.ts lists travel in URLs. */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** `next` is the link that was opened while signed out. */
  Welcome: { next?: string } | undefined;
  SignIn: undefined;
  SignUp: undefined;
  RequestLink: { purpose?: 'password' } | undefined;
  RedeemLink: { token?: string } | undefined;
  NewPassword: { token?: string } | undefined;
  ConfirmAddress: { token?: string } | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Unsent: undefined;

  Join: { code?: string } | undefined;
  Profile: undefined;
  Handover: { communityId: string };

  FeedItem: { itemId: string };
  NewsForm: { itemId?: string } | undefined;

  /** With a clientId, it edits a request that is still in the outbox. */
  HelpNew: { clientId?: string } | undefined;
  HelpRequest: { requestId: string };
  HelpEdit: { requestId: string };
  Services: { communityId?: string; words?: string } | undefined;

  InfoForm: { entryId?: string; section?: string } | undefined;
  Document: { entryId: string };

  /** Addressed by community and person, so it opens offline before a conversation exists. */
  Thread: {
    communityId: string;
    userId: string;
    /** Shown until the conversation or the profile has loaded. */
    name?: string;
    aboutType?: string;
    aboutId?: string;
    aboutText?: string;
  };
  PastThreads: undefined;
  Directory: undefined;
  Neighbour: { userId: string };
  Blocked: undefined;
  Skills: undefined;
  Unsubscribe: { token?: string } | undefined;

  Alerts: undefined;
  AlertNew: undefined;
  Alert: { alertId: string };

  Admin: undefined;
  AdminCodes: undefined;
  AdminMembers: undefined;
  AdminReports: undefined;
  Report: {
    targetType: 'feed' | 'help' | 'reply' | 'message';
    targetId: string;
  };
};

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
