export type BackupRoutes = {
  Restore: { isFirstLaunch: boolean };
};
