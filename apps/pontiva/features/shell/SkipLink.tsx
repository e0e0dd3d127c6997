import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { palettes } from '@/constants/palette';

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    top: 8,
    left: 12,
    zIndex: 1,
    outlineColor: palettes.dark.onSidebar,
  },
  resting: { opacity: 0, pointerEvents: 'none' },
});

/** The first tab stop, which passes over the sidebar and the top bar. It shows only with the focus. */
export function SkipLink({ onPress }: { onPress: () => void }): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Button
      label="Skip to the content"
      onPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !focused && styles.resting]}
    />
  );
}
