import { Button } from '@Components/Button';
import { Field } from '@Components/Field';
import { Note } from '@Components/Note';
import { Page } from '@Components/Page/Page';
import { TitleBar } from '@Components/Page/TitleBar';
import { PickerField } from '@Components/PickerField/PickerField';
import { RADIUS } from '@Constants/sizes';
import { useServices } from '@Contexts/HouseholdProvider';
import { useWords } from '@Contexts/WordsProvider';
import { themedSheet } from '@Hooks/themedSheet';
import type { RouteProps } from '@Types/routes';
import type { PlanDocument } from '@Utils/planDocument';
import { type FC, useState } from 'react';
import { View } from 'react-native';

import { DocumentView } from './Components/DocumentView';
import { usePlanDocument } from './hooks/usePlanDocument';

export const Export: FC<RouteProps<'Export'>> = ({ route }) => {
  const { t } = useWords();
  const styles = useSheet();
  const { pdfExport } = useServices();
  const { date, setDate, document } = usePlanDocument(route.params.childId);
  const [status, setStatus] = useState<'ready' | 'busy' | 'failed'>('ready');

  const share = (shared: PlanDocument): void => {
    if (status === 'busy') return;
    setStatus('busy');
    pdfExport.share(shared).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  };

  return (
    <Page header={<TitleBar title={t('export.title')} />}>
      <Field label={t('export.date')} error={document ? undefined : t('export.beforeBirth')}>
        <PickerField
          mode="date"
          label={t('export.date')}
          value={date}
          onChange={setDate}
          isInvalid={!document}
        />
      </Field>
      {document && (
        <>
          <View style={styles.sheet}>
            <DocumentView html={document.html} title={t('export.title')} />
          </View>
          {status === 'failed' && <Note isError text={t('export.failed')} />}
          <Button
            kind="main"
            icon="share"
            label={t('action.exportPdf')}
            isBusy={status === 'busy'}
            onPress={() => share(document)}
          />
        </>
      )}
    </Page>
  );
};

const useSheet = themedSheet((palette) => ({
  sheet: {
    flexGrow: 1,
    minHeight: 260,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    overflow: 'hidden',
  },
}));
