/** A browser has no app switcher to hide from. */
export async function hideInSwitcher(_hidden: boolean): Promise<void> {}
