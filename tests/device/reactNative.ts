// What the services use of React Native, for the tests that draw no screen.
export const Platform = { OS: 'android' };

export const AppState = { addEventListener: () => ({ remove() {} }) };
