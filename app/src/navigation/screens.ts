import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '~/common/routes';
import * as accounts from '~/modules/accounts';
import * as alerts from '~/modules/alerts';
import * as communities from '~/modules/communities';
import * as directory from '~/modules/directory';
import * as feed from '~/modules/feed';
import * as help from '~/modules/help';
import * as info from '~/modules/info';
import * as messages from '~/modules/messages';
import * as moderation from '~/modules/moderation';
import * as notifications from '~/modules/notifications';
import * as services from '~/modules/services';
import * as settings from '~/modules/settings';
import * as unsent from '~/modules/unsent';
import { Tabs } from './Tabs';

/** Functions, so that a screen's code first runs when it opens. */
export const screens: {
  [Name in ScreenName]: () => ComponentType<ScreenProps<Name>>;
} = {
  Tabs: () => Tabs,

  Welcome: () => accounts.WelcomeScreen,
  SignIn: () => accounts.SignInScreen,
  SignUp: () => accounts.SignUpScreen,
  RequestLink: () => accounts.RequestLinkScreen,
  RedeemLink: () => accounts.RedeemLinkScreen,
  NewPassword: () => accounts.NewPasswordScreen,
  ConfirmAddress: () => accounts.ConfirmAddressScreen,
  ChangePassword: () => accounts.ChangePasswordScreen,
  Join: () => communities.JoinScreen,
  Profile: () => communities.ProfileScreen,
  Handover: () => communities.HandoverScreen,
  Settings: () => settings.SettingsScreen,
  DeleteAccount: () => settings.DeleteAccountScreen,
  Unsent: () => unsent.UnsentScreen,

  FeedItem: () => feed.FeedItemScreen,
  NewsForm: () => feed.NewsFormScreen,
  InfoForm: () => info.InfoFormScreen,
  Document: () => info.DocumentScreen,

  HelpNew: () => help.AskScreen,
  HelpRequest: () => help.RequestScreen,
  HelpEdit: () => help.EditRequestScreen,
  Services: () => services.ServicesScreen,

  Directory: () => directory.DirectoryScreen,
  Neighbour: () => directory.NeighbourScreen,
  Blocked: () => directory.BlockedScreen,
  Skills: () => directory.SkillsScreen,
  Thread: () => messages.ThreadScreen,
  PastThreads: () => messages.PastThreadsScreen,
  Unsubscribe: () => notifications.UnsubscribeScreen,

  Alerts: () => alerts.AlertsScreen,
  AlertNew: () => alerts.RaiseAlertScreen,
  Alert: () => alerts.AlertScreen,
  Admin: () => moderation.AdminScreen,
  AdminCodes: () => moderation.CodesScreen,
  AdminMembers: () => moderation.MembersScreen,
  AdminReports: () => moderation.ReportsScreen,
  Report: () => moderation.ReportScreen,
};
