import { useState } from 'react';
import { useStore } from 'react-redux';

/** Reads the store once, so that a sync can't disturb what is open. */
export function useOpenedWith(select) {
  const store = useStore();
  return useState(() => select(store.getState()))[0];
}
