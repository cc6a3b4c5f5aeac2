import { View } from 'react-native';
import { Row } from '../Row';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

/** Each item is `{icon, label, detail, onPress}`. Falsy ones are left out. */
export function MenuSheet({ title, body, items }) {
  const close = useCloseSheet();

  function choose(onPress) {
    close();
    onPress();
  }

  return (
    <Sheet title={title} body={body}>
      <View>
        {items.filter(Boolean).map(({ label, onPress, ...row }, index) => (
          <Row key={index} flush title={label} onPress={() => choose(onPress)} {...row} />
        ))}
      </View>
    </Sheet>
  );
}
