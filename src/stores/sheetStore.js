import { create } from 'zustand';

export const useSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts one more open sheet, and returns the function that uncounts it. */
export function registerOpenSheet() {
  useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
