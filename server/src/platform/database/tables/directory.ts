export interface DirectoryTables {
  /** `userId` blocked `blockedId`, in every community. */
  blocks: { userId: string; blockedId: string; createdAt: number };
}
