jest.mock('expo-location', () => jest.requireActual('./expoLocation'));
jest.mock('expo-location/next', () => jest.requireActual('./expoLocationNext'));
jest.mock('expo-task-manager', () => jest.requireActual('./expoTaskManager'));
