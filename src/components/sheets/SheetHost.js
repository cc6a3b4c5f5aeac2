import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { layout } from '../layout';
import { hideNotice, Notices } from '../Notices';

const OpenContext = createContext(null);
const CloseContext = createContext(null);

/** Gives `openSheet(element)`. One sheet shows at a time, so a new one replaces the last. */
export const useOpenSheet = () => use(OpenContext);

/** Closes the sheet that asks, and never one that has replaced it. */
export const useCloseSheet = () => use(CloseContext);

export function SheetHost({ children }) {
  const [{ key, element }, setSheet] = useState({ key: 0, element: null });

  const opener = useRef(null);

  // Someone using a keyboard carries on from where they were.
  useEffect(() => {
    if (element) return;
    opener.current?.focus();
    opener.current = null;
  }, [element]);

  const open = useCallback((next) => {
    if (Platform.OS === 'web' && next) opener.current ??= document.activeElement;
    Keyboard.dismiss();
    hideNotice();
    setSheet((sheet) => ({ key: sheet.key + 1, element: next }));
  }, []);
  const close = useCallback(
    () => setSheet((sheet) => (sheet.key === key ? { key, element: null } : sheet)),
    [key],
  );

  return (
    <OpenContext value={open}>
      <Notices isFootTaken={element !== null}>
        <View aria-hidden={element !== null} collapsable={false} style={layout.fill}>
          {children}
        </View>
        <CloseContext key={key} value={close}>
          {element}
        </CloseContext>
      </Notices>
    </OpenContext>
  );
}
