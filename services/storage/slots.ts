import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where a vault is kept. Its photos are in the first folder. */
export type Slot = { database: string; key: string; photoFolders: string[] };

/** Storage format 1 kept photos here, unencrypted. */
export const OLD_PHOTO_FOLDER = 'photos';

/** There are two, so that a backup can be restored beside data that cannot be read, and not over it. */
export const SLOTS: [Slot, Slot] = [
  { database: 'fishing.db', key: 'vault-key', photoFolders: ['sealed-photos', OLD_PHOTO_FOLDER] },
  { database: 'fishing-2.db', key: 'vault-key-2', photoFolders: ['sealed-photos-2'] },
];

/** `spareInUse` is true from when a restore begins in the spare slot until that has been cleared. */
export type SlotChoice = { slot: Slot; spare: Slot; spareInUse: boolean };

const [SECOND_IS_ACTIVE, SPARE_IN_USE] = ['secondSlot', 'spareSlotInUse'];

export async function readSlots(): Promise<SlotChoice> {
  const stored = new Map(await AsyncStorage.multiGet([SECOND_IS_ACTIVE, SPARE_IN_USE]));
  const [slot, spare] = stored.get(SECOND_IS_ACTIVE) === 'true' ? [SLOTS[1], SLOTS[0]] : SLOTS;
  return { slot, spare, spareInUse: stored.get(SPARE_IN_USE) === 'true' };
}

export const activate = (slot: Slot): Promise<void> =>
  AsyncStorage.setItem(SECOND_IS_ACTIVE, String(slot === SLOTS[1]));

export const markSpare = (inUse: boolean): Promise<void> =>
  AsyncStorage.setItem(SPARE_IN_USE, String(inUse));

export const forgetSlots = (): Promise<void> =>
  AsyncStorage.multiRemove([SECOND_IS_ACTIVE, SPARE_IN_USE]);
