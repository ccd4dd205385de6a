jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
