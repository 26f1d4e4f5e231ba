import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';
import { type HexBlock, listHexLines } from '../../lib/viewer/hexDump';
import { listTextLines, type TextBlock } from '../../lib/viewer/textBlocks';
import { Span, Text } from '../ui';
import { CODE_PADDING, CodeLine, useGutterWidth } from './CodeLine';

interface TextBlockLinesProps {
  bytes: ByteString;
  block: TextBlock;
  lineCount: number;
}

export const TextBlockLines = memo(function TextBlockLines({
  bytes,
  block,
  lineCount,
}: TextBlockLinesProps) {
  const gutterWidth = useGutterWidth(lineCount);
  return listTextLines(bytes, block).map((line, index) => (
    <CodeLine key={index} {...line} gutterWidth={gutterWidth} />
  ));
});

interface HexBlockLinesProps {
  bytes: ByteString;
  block: HexBlock;
}

export const HexBlockLines = memo(function HexBlockLines({
  bytes,
  block,
}: HexBlockLinesProps) {
  return (
    <View style={styles.hexBlock}>
      {listHexLines(bytes, block).map(({ offset, hex, ascii }, index) => (
        <Text key={index} variant="dataSmall" style={styles.hexLine}>
          <Span color="secondaryText">{offset}</Span>
          {`  ${hex}  `}
          <Span color="hash">{ascii}</Span>
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  hexBlock: { paddingHorizontal: CODE_PADDING },
  hexLine: { lineHeight: 22 },
});
