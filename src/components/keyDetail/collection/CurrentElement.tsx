import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CollectionElement } from '../../../lib/values/Collection';
import { spacing } from '../../../theme';
import { RowGroup, SectionLabel } from '../../ui';
import type { CollectionView } from './CollectionView';
import { ElementRow } from './ElementRow';

interface CurrentElementProps<Element extends CollectionElement> {
  view: CollectionView<Element>;
  element: Element | undefined;
}

/** After a conflict, what the server holds where the opened element was. */
export function CurrentElement<Element extends CollectionElement>({
  view,
  element,
}: CurrentElementProps<Element>) {
  const { t } = useTranslation('collections');
  if (!element) return null;
  return (
    <View style={styles.section}>
      <SectionLabel title={t('currentElement')} />
      <RowGroup>
        <ElementRow
          {...view.summarize(element)}
          type={view.collection.type}
          wholeByteCount={element.excerpt?.byteCount}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
