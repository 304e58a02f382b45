import { Page } from '@Components/Page/Page';
import { TitleBar } from '@Components/Page/TitleBar';
import { SettingRow } from '@Components/SettingRow';
import { SPACE } from '@Constants/sizes';
import { useWords } from '@Contexts/WordsProvider';
import { useSettings } from '@Hooks/useSettings';
import { LANGUAGE_CODES, LANGUAGES } from '@Locales/languages';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

export const Language: FC = () => {
  const { t } = useWords();
  const [settings, change] = useSettings();
  return (
    <Page header={<TitleBar title={t('settings.language')} />}>
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.list}>
        {[null, ...LANGUAGE_CODES].map((language) => (
          <SettingRow
            key={language ?? 'system'}
            title={language ? LANGUAGES[language].name : t('settings.systemLanguage')}
            isChosen={language === settings.language}
            onPress={() => change({ language })}
          />
        ))}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
