const minute = 60_000;
const hour = 60 * minute;
const day = 24 * hour;
const megabyte = 1024 * 1024;

/** Lengths are in characters as a person sees them; times in milliseconds. */
export const limits = {
  helpTitle: 80,
  helpBody: 1000,
  reply: 1000,
  message: 2000,
  alertDescription: 500,
  displayName: 100,
  unitLabel: 60,
  communityName: 150,
  placeName: 200,
  title: 200,
  body: 50_000,
  note: 2000,
  phone: 40,
  search: 200,
  skill: 30,
  skills: 5,
  preview: 120,

  passwordMin: 10,
  passwordMax: 256,
  passwordFailures: 10,
  passwordFailureWindowMs: 15 * minute,
  linkLifeMs: 10 * minute,
  linksPerHour: 10,
  mailCodeGuesses: 5,
  sessionLifeMs: 400 * day,

  inviteCodeLength: 8,
  inviteDefaultUses: 200,
  inviteDefaultDays: 30,
  inviteMaxUses: 10_000,
  inviteMaxDays: 400,
  inviteFailures: 5,
  inviteFailureWindowMs: hour,
  inviteLockMs: 15 * minute,
  communityMembers: 10_000,
  userCommunities: 200,

  photoBytes: 30 * megabyte,
  photoPixels: 120_000_000,
  heicPixels: 50_000_000,
  photoSide: 32_000,
  photoEdge: 2048,
  documentBytes: 100 * megabyte,
  importBytes: 50 * megabyte,
  importRows: 20_000,

  alertsPerHour: 3,
  alertWaitSeconds: (400 * day) / 1000,
  lateAlertMs: 5 * minute,
  servicesFallbackMs: 48 * hour,
  callTimeoutMs: 15_000,
  pageSize: 20,
  readsTogether: 20,
  pageSizeMax: 500,
} as const;
