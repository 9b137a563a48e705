import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '@/constants/theme';

interface FormScrollProps {
  scrollRef?: Ref<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Brings the focused field back into view when the keyboard and the footer have covered it. */
export function FormScroll({ scrollRef, contentStyle, children }: FormScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scroll.current, []);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      // A field of another screen cannot be measured against this one, and nothing moves.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, y, _width, height) => {
          const needed = y + height + space.xxl - viewport.current.height;
          if (needed > viewport.current.top) scroll.current?.scrollTo({ y: Math.min(needed, y) });
        },
      );
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      style={styles.scroll}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, container: { flexGrow: 1 } });
