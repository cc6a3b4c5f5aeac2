import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { selectAgenda } from '../../redux/selectors/days';

const PAUSE_MS = 2_500;

const doneIdsIn = (state) =>
  selectAgenda(state)
    .done.map(({ id }) => id)
    .join();

/**
 * Which rows have sunk. They follow what is done only after a pause with no tick and no finger on
 * the list, so a row never moves under someone who is working down it.
 */
export function useSinking() {
  const store = useStore();
  const [sunkIds, setSunkIds] = useState(() => doneIdsIn(store.getState()));
  const pause = useRef({ timer: null, isHeld: false });

  const { restart, touchHandlers } = useMemo(() => {
    function restartPause() {
      clearTimeout(pause.current.timer);
      if (pause.current.isHeld) return;
      pause.current.timer = setTimeout(() => setSunkIds(doneIdsIn(store.getState())), PAUSE_MS);
    }
    const setHeld = (isHeld) => {
      pause.current.isHeld = isHeld;
      restartPause();
    };
    return {
      restart: restartPause,
      touchHandlers: {
        onTouchStart: () => setHeld(true),
        onTouchEnd: () => setHeld(false),
        onTouchCancel: () => setHeld(false),
        onScroll: restartPause,
      },
    };
  }, [store]);

  useEffect(() => {
    const { current } = pause;
    let agenda = selectAgenda(store.getState());
    const unsubscribe = store.subscribe(() => {
      if (agenda !== selectAgenda(store.getState())) restart();
      agenda = selectAgenda(store.getState());
    });
    return () => {
      unsubscribe();
      clearTimeout(current.timer);
    };
  }, [restart, store]);

  return { sunk: useMemo(() => new Set(sunkIds.split(',')), [sunkIds]), touchHandlers };
}
