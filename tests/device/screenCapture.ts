import { device } from './state';

const hide = (how) => async () => void (device.hiddenInSwitcher = how);

/** The library's tag lives as long as the JavaScript does, which is longer than Android's window. */
export async function preventScreenCaptureAsync() {
  if (!device.captureTagged) await hide('android')();
  device.captureTagged = true;
}

export async function allowScreenCaptureAsync() {
  device.captureTagged = false;
  await hide(false)();
}

export const enableAppSwitcherProtectionAsync = hide('ios');
export const disableAppSwitcherProtectionAsync = hide(false);
