// On a phone, the root view reads Gesture Handler's module at launch.
export {};
