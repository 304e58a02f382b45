import { EmptyState } from '@Components/EmptyState';
import { Page } from '@Components/Page/Page';
import { SwitcherBar } from '@Components/Page/SwitcherBar';
import { TodayLine } from '@Components/TodayLine';
import { useHousehold } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { CombinedDayProvider } from './Components/CombinedDayProvider';
import { FamilyDock } from './Components/FamilyDock';
import { Summary } from './Components/Summary';
import { WholeDay } from './Components/WholeDay';

export const Everyone: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const children = useHousehold((state) => state.children);

  if (children.length < 2) {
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
  }

  // The timeline trails the plans by a moment. The key keeps it from trailing a deleted child.
  return (
    <CombinedDayProvider key={children.map((child) => child.id).join()}>
      <Page header={<SwitcherBar />} dock={<FamilyDock />}>
        <TodayLine />
        <Summary />
        <WholeDay />
      </Page>
    </CombinedDayProvider>
  );
};
