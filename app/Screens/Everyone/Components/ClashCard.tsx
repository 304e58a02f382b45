import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { Drawing } from '@Components/Drawing';
import { IconLine } from '@Components/IconLine';
import { CLASH_ICONS } from '@Constants/drawings';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { Clash } from '@Planning/clashes';
import { type FC, memo } from 'react';
import { StyleSheet } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';

interface WarningProps {
  grade: Clash['grade'];
  /** One on each line. As one text, it can be compared with the last render's. */
  sentences: string;
  cause: string;
}

const WarningCard: FC<WarningProps> = ({ grade, sentences, cause }) => {
  const { t } = useWords();
  const { palette } = useLook();
  const isHandsFull = grade === 'handsFull';
  const tone = isHandsFull ? 'danger' : 'muted';
  return (
    <Card ground={isHandsFull ? 'dangerTint' : 'card'} style={styles.card}>
      <IconLine icon={<Drawing path={CLASH_ICONS[grade]} color={palette[tone]} size={22} />}>
        {sentences.split('\n').map((sentence, index) => (
          <Copy key={index}>{sentence}</Copy>
        ))}
        <Copy size="small" tone={tone}>
          {`${t(`clash.${grade}`)} · ${cause}`}
        </Copy>
      </IconLine>
    </Card>
  );
};
const Warning = memo(WarningCard);

export const ClashCard: FC<{ clash: Clash }> = ({ clash }) => {
  const say = useFamilyWords();
  return (
    <Warning
      grade={clash.grade}
      sentences={say.clashLines(clash).join('\n')}
      cause={say.clashCause(clash)}
    />
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.s } });
