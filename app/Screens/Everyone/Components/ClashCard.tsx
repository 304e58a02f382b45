import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { Drawing } from '@Components/Drawing';
import { IconLine } from '@Components/IconLine';
import { CLASH_ICONS } from '@Constants/drawings';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import type { Clash } from '@Planning/clashes';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { useFamilyWords } from '../hooks/useFamilyWords';

interface ClashCardProps {
  clash: Clash;
}

export const ClashCard: FC<ClashCardProps> = ({ clash }) => {
  const { t } = useWords();
  const say = useFamilyWords();
  const { palette } = useLook();
  const isHandsFull = clash.grade === 'handsFull';
  const tone = isHandsFull ? 'danger' : 'muted';
  return (
    <Card ground={isHandsFull ? 'dangerTint' : 'card'} style={styles.card}>
      <IconLine icon={<Drawing path={CLASH_ICONS[clash.grade]} color={palette[tone]} size={22} />}>
        {say.clashLines(clash).map((line, index) => (
          <Copy key={index}>{line}</Copy>
        ))}
        <Copy size="small" tone={tone}>
          {`${t(`clash.${clash.grade}`)} · ${say.clashCause(clash)}`}
        </Copy>
      </IconLine>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.s } });
