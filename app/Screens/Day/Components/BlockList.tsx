import { BlockCard } from '@Components/BlockCard';
import { Copy } from '@Components/Copy';
import { SPACE } from '@Constants/sizes';
import { useMinuteOfDay } from '@Contexts/ClockProvider';
import { useWords } from '@Contexts/WordsProvider';
import { themedSheet } from '@Hooks/themedSheet';
import { isRest } from '@Planning/blocks';
import { awakeWindowsOf, type DayPlan } from '@Planning/dayPlan';
import { holds, lengthOf } from '@Planning/spans';
import { spokenBlock } from '@Utils/dayWords';
import { withCommas } from '@Utils/sentence';
import type { FC } from 'react';
import { View } from 'react-native';

interface BlockListProps {
  plan: DayPlan;
}

export const BlockList: FC<BlockListProps> = ({ plan }) => {
  const words = useWords();
  const { t } = words;
  const styles = useSheet();
  const minute = useMinuteOfDay();
  const awakeWindows = awakeWindowsOf(plan);

  return (
    <View role="list" aria-label={t('day.plan')} style={styles.list}>
      {plan.blocks.map((block, index) => {
        // Waking, in the morning or from a rest, opens an awake window.
        const opened = isRest(block) ? block.end : block.type === 'wake' && block.start;
        const window = awakeWindows.find(({ start }) => start === opened);
        const awake = window && t('day.awakeFor', { length: words.length(lengthOf(window)) });
        const isNow = holds(block, minute);
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={withCommas(spokenBlock(words, block), isNow && t('day.now'), awake)}
          >
            <BlockCard block={block} isNow={isNow} />
            {awake && (
              <View style={styles.awake}>
                <Copy size="small" tone="muted">
                  {awake}
                </Copy>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
};

const useSheet = themedSheet((palette) => ({
  list: { gap: SPACE.xs },
  awake: {
    marginTop: SPACE.xs,
    marginLeft: 26,
    paddingLeft: 28,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 2,
    borderColor: palette.rule,
  },
}));
