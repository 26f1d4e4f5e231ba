import { type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  View,
} from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';
import { spacing } from '../../../theme';

interface SheetScrollViewProps {
  paddingTop: number;
  paddingBottom: number;
  children: ReactNode;
}

/** Room for a field's label above it, or its error below it. */
const FIELD_MARGIN = spacing.xxl;

/**
 * Shares the drag gesture with the enclosing ActionSheet. The library's own
 * ScrollView passes a prop that Gesture Handler 3's ScrollView no longer reads.
 */
export function SheetScrollView({
  children,
  ...padding
}: SheetScrollViewProps) {
  const { simultaneousHandlers, onLayout, ...scrollProps } =
    useScrollHandlers<ScrollViewInstance>();
  const contentRef = useRef<HostInstance>(null);
  const focusedFieldRef = useRef<HostInstance>(undefined);
  const heightRef = useRef(0);

  // The keyboard shortens the sheet, which can leave the focused field below its edge.
  const revealFocusedField = ({ nativeEvent }: LayoutChangeEvent) => {
    const { height } = nativeEvent.layout;
    const hasShrunk = height < heightRef.current;
    heightRef.current = height;
    if (!hasShrunk || !contentRef.current) return;
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, top, _width, fieldHeight) => {
        const y = Math.min(
          top - FIELD_MARGIN,
          top + fieldHeight + FIELD_MARGIN - height,
        );
        if (y > 0) scrollProps.ref.current?.scrollTo({ y });
      },
    );
  };

  return (
    <NativeViewGestureHandler simultaneousHandlers={simultaneousHandlers}>
      <ScrollView
        {...scrollProps}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => {
          onLayout();
          revealFocusedField(event);
        }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={padding}
          onFocus={({ target }) => {
            if (typeof target === 'object') focusedFieldRef.current = target;
          }}
          onBlur={() => (focusedFieldRef.current = undefined)}
        >
          {children}
        </View>
      </ScrollView>
    </NativeViewGestureHandler>
  );
}
