import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';

interface SheetScrollViewProps {
  paddingTop: number;
  paddingBottom: number;
  children: ReactNode;
}

/**
 * Shares the drag gesture with the enclosing ActionSheet. The library's own
 * ScrollView passes a prop that Gesture Handler 3's ScrollView no longer reads.
 */
export function SheetScrollView({
  children,
  ...padding
}: SheetScrollViewProps) {
  const { simultaneousHandlers, ...scrollProps } =
    useScrollHandlers<ScrollViewInstance>();
  return (
    <NativeViewGestureHandler simultaneousHandlers={simultaneousHandlers}>
      <ScrollView
        {...scrollProps}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      >
        {children}
      </ScrollView>
    </NativeViewGestureHandler>
  );
}
