import { device } from './state';

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync = async () => device.lock.level;

export async function authenticateAsync() {
  device.lock.prompts++;
  return device.lock.answer;
}
