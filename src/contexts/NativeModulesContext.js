import { createContext, useContext } from 'react';

/** Holds the phone-only modules that the entry point passes to App. */
export const NativeModulesContext = createContext(null);

export function useNativeModules() {
  return useContext(NativeModulesContext);
}
