import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppState(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
