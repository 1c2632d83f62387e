import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayLayer } from './OverlayLayer';
import { removeAllOverlays, useOverlayStore } from './overlayStore';

/** Draws sheets and dialogs over `children`, and hides all but the topmost from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const entries = useOverlayStore(state => state.entries);
  const topmostEntry = entries.filter(entry => !entry.isClosing).at(-1);

  useEffect(() => removeAllOverlays, []);

  return (
    <>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(entry => (
        <OverlayLayer key={entry.id} entry={entry} isTopmost={entry === topmostEntry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
