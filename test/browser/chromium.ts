import which from 'which';

const UNUSED_FEATURES = [
  // The address bar's pop-ups are web pages, which cost a second of CPU in every new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, which has these.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

/** The system's Chromium, unable to reach anything but loopback. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    ['chromium-browser', 'google-chrome'].reduce(
      (found, name) => found ?? which.sync(name, { nothrow: true }),
      which.sync('chromium', { nothrow: true }),
    ) ??
    missing(),
  // The map needs WebGL, which a machine without a graphics card gets from SwiftShader.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--enable-unsafe-swiftshader',
    `--disable-features=${UNUSED_FEATURES.join()}`,
  ],
};

/** A test's page is gone in seconds, before a spare process or optimised code could pay for itself. */
export const testLaunchOptions = {
  ...launchOptions,
  args: [
    ...launchOptions.args,
    `--disable-features=${UNUSED_FEATURES.join()},SpareRendererForSitePerProcess`,
    '--js-flags=--no-turbofan,--no-wasm-tier-up,--no-wasm-dynamic-tiering',
  ],
};

function missing(): never {
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
}

/** A phone-sized window in Canada, at UTC−5 like the sample place. */
export const phone = { viewport: { width: 390, height: 844 }, locale: 'en-CA', timezoneId: 'Etc/GMT+5' };
