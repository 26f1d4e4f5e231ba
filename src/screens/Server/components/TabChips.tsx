import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, type ChipRowRef } from '../../../components/ui';
import {
  SERVER_TAB_NAMES,
  type ServerTabName,
} from '../../../lib/server/ServerLocation';

/** The room before the selected chip, which keeps the previous one in view. */
const LEADING_WIDTH = 120;

interface TabChipsProps {
  selectedTab: ServerTabName;
  onSelect: (tab: ServerTabName) => void;
}

export function TabChips({ selectedTab, onSelect }: TabChipsProps) {
  const { t } = useTranslation('server');
  const rowRef = useRef<ChipRowRef>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedTab] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - LEADING_WIDTH);
    rowRef.current?.scrollTo({ x });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef} role="tablist">
      {SERVER_TAB_NAMES.map((name) => (
        <View
          key={name}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [name]: layout.x }))
          }
        >
          <Chip
            role="tab"
            label={t(`tabs.${name}`)}
            isSelected={name === selectedTab}
            onPress={() => onSelect(name)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
