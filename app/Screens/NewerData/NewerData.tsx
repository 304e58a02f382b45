import { EmptyState } from '@Components/EmptyState';
import { Page } from '@Components/Page/Page';
import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';

export const NewerData: FC = () => {
  const { t } = useWords();
  return (
    <Page isOnlyText>
      <EmptyState title={t('trouble.newerTitle')} body={t('trouble.newerBody')} />
    </Page>
  );
};
