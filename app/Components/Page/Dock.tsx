import { SPACE, WIDEST_PAGE } from '@Constants/sizes';
import { themedSheet } from '@Hooks/themedSheet';
import type { FC, PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Stays at the foot of the page. It takes room from the content, so it covers nothing. */
export const Dock: FC<PropsWithChildren> = ({ children }) => {
  const styles = useSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.dock}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.s }]}
    >
      {children}
    </ScrollView>
  );
};

const useSheet = themedSheet((palette) => ({
  dock: { flexGrow: 0, maxHeight: '45%', borderTopWidth: 1, borderColor: palette.rule },
  content: {
    width: '100%',
    maxWidth: WIDEST_PAGE,
    alignSelf: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
  },
}));
