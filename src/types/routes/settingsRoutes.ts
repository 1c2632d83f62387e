export type SettingsRoutes = {
  Settings: undefined;
  Permissions: undefined;
  About: undefined;
};
