import { BlockCard } from '@Components/BlockCard';
import type { AgendaItem } from '@Planning/familyDay';
import type { FC } from 'react';

import { useFamilyWords } from '../hooks/useFamilyWords';
import { ClashCard } from './ClashCard';
import { WindowCard } from './WindowCard';

interface AgendaEntryProps {
  item: AgendaItem;
  isNow?: boolean;
}

export const AgendaEntry: FC<AgendaEntryProps> = ({ item, isNow }) => {
  const say = useFamilyWords();
  if (item.kind === 'window') return <WindowCard window={item.window} />;
  if (item.kind === 'clash') return <ClashCard clash={item.clash} />;
  return (
    <BlockCard
      block={item.block}
      owner={say.childOf(item.block.childId)}
      note={say.busyNote(item.busyChildIds)}
      isNow={isNow}
    />
  );
};
