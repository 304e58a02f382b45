import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { SPACE } from '@Constants/sizes';
import { useWords } from '@Contexts/WordsProvider';
import type { RestSuggestion } from '@Planning/moreRest';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';

interface SuggestionCardProps {
  suggestion: RestSuggestion;
  isPreviewing: boolean;
  onToggle: () => void;
}

export const SuggestionCard: FC<SuggestionCardProps> = ({ suggestion, isPreviewing, onToggle }) => {
  const { t } = useWords();
  return (
    <Card ground="accentTint">
      <Copy level={2} face="strong" tone="accent">
        {t('suggestion.title')}
      </Copy>
      <Copy face="regular">{useFamilyWords().suggestion(suggestion)}</Copy>
      <Button
        label={t(isPreviewing ? 'suggestion.endPreview' : 'suggestion.preview')}
        onPress={onToggle}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: SPACE.xs } });
