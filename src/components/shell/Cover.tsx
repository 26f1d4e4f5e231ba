import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoverProps {
  /** While it is set, it hides `children` from sight, touch and screen readers. */
  cover: ReactNode;
  children: ReactNode;
}

/** Keeps `children` mounted, so that drafts survive. */
export function Cover({ cover, children }: CoverProps) {
  return (
    <>
      <View collapsable={false} aria-hidden={!!cover} style={styles.content}>
        {children}
      </View>
      {!!cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

// The stacking context keeps sheets, which set a zIndex, below the cover.
const styles = StyleSheet.create({
  content: { flex: 1, isolation: 'isolate' },
});
