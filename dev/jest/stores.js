const { create } = jest.requireActual('zustand');

const stores = [];

/** Replaces zustand's `create`, so that `resetStores` knows every store. */
export function createResettableStore(createState) {
  const store = create(createState);
  stores.push(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
