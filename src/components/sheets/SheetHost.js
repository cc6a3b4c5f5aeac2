import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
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

  const open = useCallback((next) => {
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
