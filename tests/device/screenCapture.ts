import { device } from './state';

const hide = (how) => async () => void (device.hiddenInSwitcher = how);

export const preventScreenCaptureAsync = hide('android');
export const enableAppSwitcherProtectionAsync = hide('ios');
export const allowScreenCaptureAsync = hide(false);
export const disableAppSwitcherProtectionAsync = hide(false);
