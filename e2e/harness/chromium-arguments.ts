/** Chromium builds these hidden address bar pages for every browser context, which costs about 1 s of CPU time. */
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

/** Chromium reads only the last `--disable-features` argument, so it has to repeat what Playwright disables. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const chromiumArguments = [
  '--use-fake-device-for-media-stream',
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join()}`,
  // Tests use only loopback addresses.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];
