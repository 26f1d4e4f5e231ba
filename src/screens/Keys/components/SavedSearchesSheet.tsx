import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import PinIcon from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  markCode,
  RowGroup,
  SectionLabel,
  SheetLayout,
  Text,
} from '../../../components/ui';
import { useAppContext } from '../../../contexts/AppContext';
import { useSession } from '../../../hooks/useSession';
import {
  includesPin,
  loadPins,
  type Pin,
  togglePin,
} from '../../../lib/browser/pins';
import {
  clearRecentPatterns,
  loadRecentPatterns,
} from '../../../lib/browser/recentPatterns';
import { asBytes } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';

/** The connection's pinned keys and patterns, and its recent patterns. */
export function SavedSearchesSheet({
  onChoose,
}: {
  onChoose: (choice?: Pin) => void;
}) {
  const { t } = useTranslation('browser');
  const { connectionId } = useSession();
  const { documents } = useAppContext();
  const [pins, setPins] = useState(() => loadPins(documents, connectionId));
  const [patterns] = useState(() =>
    loadRecentPatterns(documents, connectionId),
  );
  const recents = patterns
    .map((value): Pin => ({ kind: 'pattern', value }))
    .filter((recent) => !includesPin(pins, recent));

  if (pins.length + recents.length === 0) {
    return (
      <EmptyState
        isInline
        icon={History}
        title={t('pattern.noRecentTitle')}
        message={t('pattern.noRecentMessage', {
          any: markCode('*'),
          one: markCode('?'),
        })}
      />
    );
  }

  const renderRow = (pin: Pin, isPinned: boolean) => {
    const isKey = pin.kind === 'key';
    const name = isKey ? formatName(asBytes(pin.value)) : pin.value;
    return (
      <View key={`${pin.kind} ${pin.value}`} style={styles.row}>
        <ListRow
          aria-label={name}
          icon={isKey ? KeyRound : Search}
          title={
            <Text variant="data" numberOfLines={2}>
              {name}
            </Text>
          }
          style={styles.choice}
          onPress={() => onChoose(pin)}
        />
        <IconButton
          icon={isPinned ? PinOff : PinIcon}
          label={t(isPinned ? 'pins.unpinName' : 'pins.pinName', { name })}
          size={18}
          color="secondaryText"
          onPress={() => setPins(togglePin(documents, connectionId, pin))}
        />
      </View>
    );
  };
  const clearRecents = () => {
    clearRecentPatterns(documents, connectionId);
    onChoose();
  };

  return (
    <SheetLayout title={t('pattern.recent')}>
      {pins.length > 0 && (
        <>
          <SectionLabel title={t('pins.pinned')} />
          <RowGroup>{pins.map((pin) => renderRow(pin, true))}</RowGroup>
        </>
      )}
      {recents.length > 0 && (
        <>
          <SectionLabel title={t('pins.recent')} />
          <RowGroup>{recents.map((pin) => renderRow(pin, false))}</RowGroup>
          <Button
            variant="secondary"
            label={t('pattern.clearRecent')}
            onPress={clearRecents}
          />
        </>
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1, minHeight: 48 },
});
