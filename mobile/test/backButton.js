import { BackHandler } from 'react-native';

/** Stands in for Android's Back button. Returns `pressBack()`, which says whether the app took it. */
export function fakeBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].reverse().some((listener) => listener());
}
