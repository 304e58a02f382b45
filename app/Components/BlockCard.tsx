import { BLOCK_ICONS } from '@Constants/drawings';
import { RADIUS, SPACE } from '@Constants/sizes';
import { useLook } from '@Contexts/AppearanceProvider';
import { createProvidedContext } from '@Contexts/providedContext';
import { useWords } from '@Contexts/WordsProvider';
import { themedSheet } from '@Hooks/themedSheet';
import { type Block, type BlockType, isRest } from '@Planning/blocks';
import type { Child } from '@Planning/child';
import { blockDetail, blockName } from '@Utils/dayWords';
import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildTag } from './ChildTag';
import { Copy } from './Copy';
import { Drawing } from './Drawing';
import { IconLine } from './IconLine';

interface BlockCardProps {
  block: Block;
  /** Whose block it is, where that is not plain. */
  owner?: Child;
  note?: string;
  isNow?: boolean;
}

interface FrameProps extends Pick<BlockCardProps, 'owner' | 'isNow'> {
  type: BlockType;
  name: string;
  detail: string;
  isTall: boolean;
  isOptional: boolean;
}

// A new wake time changes little but the times. They pass the frame by, so it need not render.
const [RangeContext, useRange] = createProvidedContext<string>('BlockCard');

const Range: FC<{ type: BlockType }> = ({ type }) => (
  <Copy style={useInks()[type]}>{useRange()}</Copy>
);

const CardFrame: FC<FrameProps> = ({ type, name, detail, owner, isNow, isTall, isOptional }) => {
  const { palette } = useLook();
  const { ink, tint } = palette.blocks[type];
  return (
    <IconLine
      icon={
        <View style={[styles.tile, { backgroundColor: ink }]}>
          <Drawing path={BLOCK_ICONS[type]} color={palette.page} size={22} />
        </View>
      }
      style={[
        styles.card,
        isTall && styles.tall,
        isOptional && styles.optional,
        { backgroundColor: tint, borderColor: isNow || isOptional ? ink : palette.cardEdge },
      ]}
    >
      {owner && <ChildTag child={owner} size="small" />}
      <View style={styles.line}>
        <Copy face="strong">{name}</Copy>
        <Range type={type} />
      </View>
      {detail !== '' && (
        <Copy size="small" tone="muted">
          {detail}
        </Copy>
      )}
    </IconLine>
  );
};
const Frame = memo(CardFrame);

export const BlockCard: FC<BlockCardProps> = ({ block, owner, note, isNow }) => {
  const words = useWords();
  return (
    <RangeContext value={words.range(block)}>
      <Frame
        type={block.type}
        name={blockName(words, block)}
        detail={[isNow && words.t('day.now'), blockDetail(words, block), note]
          .filter(Boolean)
          .join(' · ')}
        owner={owner}
        isNow={isNow}
        isTall={isRest(block)}
        isOptional={block.optional}
      />
    </RangeContext>
  );
};

const useInks = themedSheet(({ blocks }) =>
  Object.fromEntries(Object.entries(blocks).map(([type, { ink }]) => [type, { color: ink }])),
);

const styles = StyleSheet.create({
  card: { padding: 7, paddingRight: SPACE.s, borderRadius: RADIUS.card, borderWidth: 1.5 },
  tall: { paddingVertical: SPACE.m },
  optional: { borderStyle: 'dashed' },
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
