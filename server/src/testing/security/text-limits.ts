/** A route, one of its fields, and the most characters that it takes. */
export const textLimits = [
  ['createHelp', 'title', 80],
  ['createHelp', 'body', 1000],
  ['editHelp', 'title', 80],
  ['createReply', 'body', 1000],
  ['editReply', 'body', 1000],
  ['raiseAlert', 'description', 500],
  ['updateAlert', 'note', 2000],
  ['updateMe', 'displayName', 100],
  ['updateMembership', 'unitLabel', 60],
  ['createEditorCommunity', 'name', 150],
  ['createNews', 'title', 200],
  ['createNews', 'body', 50_000],
  ['createInfo', 'title', 200],
  ['createInfo', 'body', 50_000],
  ['createReport', 'reason', 2000],
  ['signUp', 'password', 256],
] as const;
