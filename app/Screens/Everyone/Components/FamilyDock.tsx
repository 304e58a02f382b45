import { Copy } from '@Components/Copy';
import { IconButton } from '@Components/IconButton';
import { Dock } from '@Components/Page/Dock';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCombinedDay } from '../hooks/useCombinedDay';
import { useFamilyWords } from '../hooks/useFamilyWords';
import { AgendaEntry } from './AgendaEntry';

/** The details of what was tapped on the timeline, and a reminder that a preview is not the plan. */
export const FamilyDock: FC = () => {
  const { t } = useWords();
  const say = useFamilyWords();
  const { isLargeText } = useLook();
  const { selected, shown, setSelection, setPreviewing } = useCombinedDay();
  const { preview } = shown;
  if (!selected && !preview) return null;

  return (
    <Dock>
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={[styles.body, isLargeText ? styles.wide : styles.beside]}>
          {preview && (
            <Copy face="strong" tone="accent">
              {t('suggestion.previewing')}
            </Copy>
          )}
          {selected ? (
            <AgendaEntry item={selected} />
          ) : (
            preview && <Copy face="regular">{say.suggestion(preview)}</Copy>
          )}
        </View>
        <IconButton
          icon="x"
          label={t(selected ? 'action.close' : 'suggestion.endPreview')}
          onPress={() => (selected ? setSelection(undefined) : setPreviewing(false))}
        />
      </View>
    </Dock>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  stack: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  body: { gap: SPACE.xs },
  beside: { flex: 1 },
  wide: { alignSelf: 'stretch' },
});
