import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/bytes/escapedText';
import { formatName } from '../../lib/bytes/nameText';
import { TOUCH_TARGET } from '../../theme';
import {
  Button,
  Card,
  HEADER_MAX_FONT_SCALE,
  SheetLayout,
  Text,
  Touchable,
  useSheet,
} from '../ui';
import { useCopy } from '../useCopy';

const MAX_TITLE_BYTE_COUNT = 1000;
const MAX_SHEET_BYTE_COUNT = 10_000;
const LINE_HEIGHT = 26;

/** The name of a key as a screen's title. A tap shows it whole. */
export function KeyTitle({ keyName }: { keyName: ByteString }) {
  const { t } = useTranslation('keyDetail');
  const showSheet = useSheet();
  const copy = useCopy();

  const showName = () =>
    showSheet((close) => (
      <SheetLayout
        title={t('name.title')}
        buttons={
          <Button
            variant="secondary"
            icon={Copy}
            label={t('actions.copyName')}
            onPress={() => {
              close();
              copy(toExportText(keyName));
            }}
          />
        }
      >
        <Card>
          <Text selectable variant="data">
            {formatName(keyName, MAX_SHEET_BYTE_COUNT)}
          </Text>
        </Card>
      </SheetLayout>
    ));

  const name = formatName(keyName, MAX_TITLE_BYTE_COUNT);
  return (
    <Touchable
      role="heading"
      aria-label={name}
      accessibilityHint={t('name.hint')}
      feedback="opacity"
      style={styles.target}
      onPress={showName}
    >
      <Text
        variant="data"
        weight="bold"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.title}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends upwards, since the connection is below.
  target: {
    zIndex: 1,
    paddingTop: TOUCH_TARGET - LINE_HEIGHT,
    marginTop: LINE_HEIGHT - TOUCH_TARGET,
  },
  title: { fontSize: 16, lineHeight: LINE_HEIGHT },
});
