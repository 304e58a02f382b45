import { SPACE, WIDEST_PAGE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useScrollOffset } from '@Hooks/useScrollOffset';
import { type FC, type PropsWithChildren, type ReactNode, useMemo, useRef } from 'react';
import { Animated, KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type PageScroll, PageScrollContext } from './pageScroll';
import { Trouble } from './Trouble';
import { useArrivalFocus } from './useArrivalFocus';

interface PageProps extends PropsWithChildren {
  header?: ReactNode;
  dock?: ReactNode;
  /** With no control in the content, a keyboard needs the content itself to scroll it. */
  isOnlyText?: boolean;
}

/** The frame of every screen: clear of the notch, the home bar and the keyboard, and scrolling. */
export const Page: FC<PageProps> = ({ header, dock, isOnlyText, children }) => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A large title would leave little of the screen, so it then scrolls away with the rest.
  const { isLargeText } = useLook();
  const page = useArrivalFocus();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { offset, listening } = useScrollOffset('y');

  const scroll = useMemo<PageScroll>(
    () => ({
      offset,
      reveal: (view, y) =>
        view.current?.measureLayout(content.current!, (_, viewTop) =>
          scroller.current?.scrollTo({ y: viewTop + y, animated: false }),
        ),
    }),
    [offset],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        ref={page}
        role="main"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <PageScrollContext value={scroll}>
          {!isLargeText && <View style={styles.column}>{header}</View>}
          <Animated.ScrollView
            ref={scroller}
            {...listening}
            keyboardShouldPersistTaps="handled"
            tabIndex={isOnlyText ? 0 : undefined}
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <View
              ref={content}
              style={[
                styles.grow,
                styles.column,
                styles.content,
                { paddingBottom: bottom + SPACE.l },
              ]}
            >
              {isLargeText && header}
              {children}
            </View>
          </Animated.ScrollView>
          {dock}
          <Trouble />
        </PageScrollContext>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: WIDEST_PAGE, alignSelf: 'center', paddingHorizontal: SPACE.m },
  grow: { flexGrow: 1 },
  content: { gap: SPACE.m },
});
