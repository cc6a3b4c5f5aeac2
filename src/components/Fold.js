import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function FoldLine({ label, isOpen, onToggle }) {
  return (
    <Tappable aria-expanded={isOpen} onPress={onToggle} style={styles.line}>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
      <Text variant="label" tone="quiet">
        {label}
      </Text>
    </Tappable>
  );
}

export function Fold({ label, children }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FoldLine label={label} isOpen={isOpen} onToggle={() => setOpen(!isOpen)} />
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.m,
  },
});
