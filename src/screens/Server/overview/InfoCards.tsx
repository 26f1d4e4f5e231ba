import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  CardColumns,
  Icon,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import { listInfoFields } from '../../../lib/server/infoFields';
import type { InfoSections } from '../../../lib/server/parseInfo';
import { useLayout } from '../../../theme';
import { type InfoSection, listInfoSections } from './infoSections';
import { FieldTable } from '../components/FieldTable';

interface SectionProps {
  section: InfoSection;
  isExpanded: boolean;
  onToggle: () => void;
}

function Section({ section, isExpanded, onToggle }: SectionProps) {
  const { isWide } = useLayout();
  const { title, icon, summary, keyFieldNames } = section;
  const isShown = (name: string) =>
    isExpanded || (isWide && keyFieldNames.includes(name));
  const fields = listInfoFields(
    new Map([...section.fields].filter(([name]) => isShown(name))),
    keyFieldNames,
  );
  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={summary}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={16}
            color="secondaryText"
          />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {fields.length > 0 && (
        <FieldTable fields={fields} style={styles.fields} />
      )}
    </View>
  );
}

/** The sections of INFO: one list on phones, and cards in columns on wide windows. */
export function InfoCards({ info }: { info: InfoSections }) {
  const { t } = useTranslation('server');
  const { isWide } = useLayout();
  const [expansions, setExpansions] = useState<Record<string, boolean>>({});

  const renderSection = (section: InfoSection) => {
    const isExpanded = expansions[section.name] === true;
    return (
      <Section
        key={section.name}
        section={section}
        isExpanded={isExpanded}
        onToggle={() =>
          setExpansions({ ...expansions, [section.name]: !isExpanded })
        }
      />
    );
  };

  const sections = listInfoSections(info);
  return (
    <>
      <SectionLabel title={t('sections.title')} />
      {isWide ? (
        <CardColumns>
          {sections.map((section) => (
            <RowGroup key={section.name}>{renderSection(section)}</RowGroup>
          ))}
        </CardColumns>
      ) : (
        <RowGroup>{sections.map(renderSection)}</RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
