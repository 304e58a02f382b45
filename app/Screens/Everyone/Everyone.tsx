import { EmptyState } from '@Components/EmptyState';
import { Page } from '@Components/Page/Page';
import { SwitcherBar } from '@Components/Page/SwitcherBar';
import { useHousehold } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { CombinedDay } from './Components/CombinedDay';

export const Everyone: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const hasSiblings = useHousehold((state) => state.children.length > 1);
  if (hasSiblings) return <CombinedDay />;

  return (
    <Page header={<SwitcherBar />}>
      <EmptyState
        body={t('family.needsTwo')}
        action={{
          label: t('action.addChild'),
          onPress: () => navigation.navigate('ChildForm', {}),
        }}
      />
    </Page>
  );
};
