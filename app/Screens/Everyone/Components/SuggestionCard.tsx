import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { SPACE } from '@Constants/sizes';
import { useWords } from '@Contexts/WordsProvider';
import type { RestSuggestion } from '@Planning/moreRest';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';

interface SuggestionCardProps {
  suggestion: RestSuggestion;
  isPreviewing: boolean;
  onToggle: () => void;
}

export const SuggestionCard: FC<SuggestionCardProps> = ({ suggestion, isPreviewing, onToggle }) => {
  const { t } = useWords();
  return (
    <Card ground="accentTint" style={styles.card}>
      <View style={styles.head}>
        <Copy level={2} face="strong" style={styles.title}>
          {t('suggestion.title')}
        </Copy>
        <Button
          kind="bare"
          icon={isPreviewing ? 'eye-off' : 'eye'}
          label={t(isPreviewing ? 'suggestion.endPreview' : 'suggestion.preview')}
          onPress={onToggle}
        />
      </View>
      <Copy face="regular">{useFamilyWords().suggestion(suggestion)}</Copy>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  title: { paddingVertical: SPACE.s },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
