import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Text,
} from '../../components/ui';

/** Shows the text of docs/privacy.md. A test keeps the two equal. */
export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const sections = t('sections', { returnObjects: true });

  return (
    <Screen>
      <Header title={t('title')} leading="back" />
      <ScreenScrollView isNarrow>
        <Card>
          <Text weight="medium">{t('summary')}</Text>
        </Card>
        {sections.map(({ title, rows, paragraphs }) => (
          <Fragment key={title}>
            <SectionLabel title={title} />
            {rows.length > 0 && (
              <RowGroup>
                {rows.map((row) => (
                  <ListRow
                    key={row.title}
                    title={<Text>{row.title}</Text>}
                    subtitle={row.detail}
                  />
                ))}
              </RowGroup>
            )}
            {paragraphs.length > 0 && (
              <Card>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph}>{paragraph}</Text>
                ))}
              </Card>
            )}
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
