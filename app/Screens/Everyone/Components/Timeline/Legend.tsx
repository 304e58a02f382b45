import { Copy } from '@Components/Copy';
import { Drawing } from '@Components/Drawing';
import { BLOCK_ICONS, CLASH_ICONS } from '@Constants/drawings';
import { SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { useWords } from '@Contexts/WordsProvider';
import { themedSheet } from '@Hooks/themedSheet';
import type { BlockType } from '@Planning/blocks';
import { type FC, memo, type ReactNode } from 'react';
import { View } from 'react-native';

const BLOCK_TYPES = Object.keys(BLOCK_ICONS) as BlockType[];

interface LegendProps {
  hasOptionalNap: boolean;
  isPreview: boolean;
}

const Key: FC<LegendProps> = ({ hasOptionalNap, isPreview }) => {
  const { t } = useWords();
  const { palette } = useLook();
  const styles = useSheet();
  const entry = (name: string, sample: ReactNode): ReactNode => (
    <View key={name} style={styles.entry}>
      {sample}
      <Copy size="small" tone="muted">
        {name}
      </Copy>
    </View>
  );

  return (
    <View aria-hidden style={styles.legend}>
      {entry(t('rest.legend'), <View style={[styles.sample, styles.band]} />)}
      {entry(t('family.asleep'), <View style={[styles.sample, styles.night]} />)}
      {hasOptionalNap &&
        entry(
          `${t('block.nap')}, ${t('block.optional')}`,
          <View style={[styles.sample, styles.optional]} />,
        )}
      {isPreview && entry(t('suggestion.before'), <View style={[styles.sample, styles.before]} />)}
      {entry(
        t('clash.handsFull'),
        <Drawing path={CLASH_ICONS.handsFull} color={palette.danger} size={16} />,
      )}
      {entry(
        t('clash.together'),
        <Drawing path={CLASH_ICONS.together} color={palette.muted} size={16} />,
      )}
      {BLOCK_TYPES.map((type) =>
        entry(
          t(`block.${type}`),
          <Drawing path={BLOCK_ICONS[type]} color={palette.blocks[type].ink} size={16} />,
        ),
      )}
      <Copy size="small" tone="muted" style={styles.hint}>
        {t('family.tapHint')}
      </Copy>
    </View>
  );
};

export const Legend = memo(Key);

const useSheet = themedSheet((palette) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  sample: { width: 16, height: 16, borderRadius: 4, borderWidth: 1.5, borderColor: 'transparent' },
  band: { backgroundColor: palette.button },
  night: { backgroundColor: palette.night },
  optional: { borderStyle: 'dashed', borderColor: palette.blocks.nap.ink },
  before: { borderStyle: 'dotted', borderColor: palette.muted },
  hint: { width: '100%' },
}));
