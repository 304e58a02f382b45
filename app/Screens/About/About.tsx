import { Card } from '@Components/Card';
import { Copy } from '@Components/Copy';
import { Page } from '@Components/Page/Page';
import { TitleBar } from '@Components/Page/TitleBar';
import { DUTCH_SOURCES, RESEARCH_SOURCES } from '@Constants/sources';
import { useWords } from '@Contexts/WordsProvider';
import type { FC } from 'react';

const PARAGRAPHS = ['routines', 'limits', 'privacy', 'translations'] as const;
const SOURCES = [
  ['about.schedules', DUTCH_SOURCES],
  ['about.research', RESEARCH_SOURCES],
] as const;

export const About: FC = () => {
  const { t } = useWords();
  return (
    <Page isOnlyText header={<TitleBar title={t('about.title')} />}>
      <Copy level={2} size="heading">
        {t('app.name')}
      </Copy>
      {PARAGRAPHS.map((name) => (
        <Copy key={name} face="regular">
          {t(`about.${name}`)}
        </Copy>
      ))}
      {SOURCES.map(([heading, sources]) => (
        <Card key={heading}>
          <Copy level={2} size="lead">
            {t(heading)}
          </Copy>
          {sources.map((source) => (
            <Copy key={source} size="small" face="regular">
              {source}
            </Copy>
          ))}
        </Card>
      ))}
    </Page>
  );
};
