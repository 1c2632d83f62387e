import { createMethodStub, installExpoModule, installNativeModule } from './installNativeModule';

export const localizationModule = installExpoModule('ExpoLocalization', {
  getLocales: createMethodStub((): Record<string, string | null>[] => [
    { regionCode: 'US', currencySymbol: '$', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ]),
  getCalendars: createMethodStub((): { uses24hourClock: boolean | null }[] => [
    { uses24hourClock: false },
  ]),
});

export const hapticsModule = installExpoModule('ExpoHaptics', {
  impactAsync: createMethodStub(async () => null),
  notificationAsync: createMethodStub(async () => null),
});

export const splashModule = installNativeModule('RNBootSplash', {
  hide: createMethodStub(async () => true),
});

installNativeModule('RNCSafeAreaContext', {
  getConstants: () => ({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
  }),
});
