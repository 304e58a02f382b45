import { EmptyState } from '@Components/EmptyState';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

/** Stands in for the whole navigator, so it uses nothing of it. */
export const Crash: FC<FallbackProps> = ({ resetErrorBoundary }) => {
  const { t } = useWords();
  const { household } = useServices();
  const { palette } = useLook();

  const goBack = (): void => {
    // The view that failed would be the one to reopen, so the way back is to the first child.
    const [first] = household.getState().children;
    if (first) household.show(first.id);
    resetErrorBoundary();
  };

  return (
    <SafeAreaView role="main" style={[styles.fill, { backgroundColor: palette.page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t('trouble.crashTitle')}
          body={t('trouble.crashBody')}
          action={{ label: t('trouble.retry'), onPress: goBack }}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1, padding: SPACE.m } });
