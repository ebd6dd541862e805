import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '~/common/routes';
import * as accounts from '~/modules/accounts';
import * as communities from '~/modules/communities';
import * as settings from '~/modules/settings';

// feed, info
import { FeedItemScreen, NewsFormScreen } from '~/modules/feed';
import { DocumentScreen, InfoFormScreen } from '~/modules/info';

// help, services
import { AskScreen, EditRequestScreen, RequestScreen } from '~/modules/help';
import { ServicesScreen } from '~/modules/services';

// directory, messages, notifications
import * as directory from '~/modules/directory';
import * as messages from '~/modules/messages';
import * as notifications from '~/modules/notifications';

// alerts, moderation
import { AlertScreen, AlertsScreen, RaiseAlertScreen } from '~/modules/alerts';
import {
  AdminScreen,
  CodesScreen,
  MembersScreen,
  ReportScreen,
  ReportsScreen,
} from '~/modules/moderation';

import { Tabs } from './Tabs';

export const screens: {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
} = {
  Tabs,

  Welcome: accounts.WelcomeScreen,
  SignIn: accounts.SignInScreen,
  SignUp: accounts.SignUpScreen,
  RequestLink: accounts.RequestLinkScreen,
  RedeemLink: accounts.RedeemLinkScreen,
  NewPassword: accounts.NewPasswordScreen,
  ConfirmAddress: accounts.ConfirmAddressScreen,
  ChangePassword: accounts.ChangePasswordScreen,
  Join: communities.JoinScreen,
  Profile: communities.ProfileScreen,
  Handover: communities.HandoverScreen,
  Settings: settings.SettingsScreen,
  DeleteAccount: settings.DeleteAccountScreen,

  // feed, info
  FeedItem: FeedItemScreen,
  NewsForm: NewsFormScreen,
  InfoForm: InfoFormScreen,
  Document: DocumentScreen,

  // help, services
  HelpNew: AskScreen,
  HelpRequest: RequestScreen,
  HelpEdit: EditRequestScreen,
  Services: ServicesScreen,

  // directory, messages, notifications
  Directory: directory.DirectoryScreen,
  Neighbour: directory.NeighbourScreen,
  Blocked: directory.BlockedScreen,
  Skills: directory.SkillsScreen,
  Thread: messages.ThreadScreen,
  PastThreads: messages.PastThreadsScreen,
  Unsubscribe: notifications.UnsubscribeScreen,

  // alerts, moderation
  Alerts: AlertsScreen,
  AlertNew: RaiseAlertScreen,
  Alert: AlertScreen,
  Admin: AdminScreen,
  AdminCodes: CodesScreen,
  AdminMembers: MembersScreen,
  AdminReports: ReportsScreen,
  Report: ReportScreen,
};
