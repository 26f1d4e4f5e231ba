import { useIsFocused } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyDetailPane } from '../../../components/keyDetail/KeyDetailPane';
import { BackgroundGradient } from '../../../components/ui/BackgroundGradient';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useHiddenSectionBar } from '../../../hooks/useHiddenSectionBar';
import type { ByteString } from '../../../lib/bytes/byteString';
import { useLayout } from '../../../theme';
import type { OpenKey } from '../hooks/useOpenKey';
import { useSlideMotion } from '../hooks/useSlideMotion';

interface DetailPaneProps {
  openKey: OpenKey;
  /** Resolves with false if the user keeps a draft. */
  confirmLeave: () => Promise<boolean>;
  onClose: () => void;
  onRename: (name: ByteString) => void;
}

/**
 * Beside the list on a wide window, and over it on a narrow one. Only styles
 * differ between the two, so a rotation keeps the pane and its drafts.
 */
export function DetailPane({
  openKey,
  confirmLeave,
  onClose,
  onRename,
}: DetailPaneProps) {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const { gesture, style, slideIn, slideOut } = useSlideMotion({
    isEnabled: !isWide,
    onSwipeBack: goBack,
  });

  function closePane() {
    Keyboard.dismiss();
    if (isWide) onClose();
    else slideOut(onClose);
  }

  function goBack() {
    void confirmLeave().then((canLeave) =>
      canLeave ? closePane() : slideIn(),
    );
  }

  useBackHandler(useIsFocused() && !isWide, goBack);
  useHiddenSectionBar(!isWide);

  // The background extends under the system bars, like that of the screen below.
  const backgroundFrame = {
    top: -insets.top,
    left: -insets.left,
    right: -insets.right,
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        onAccessibilityEscape={isWide ? undefined : goBack}
        style={[isWide ? styles.besideList : StyleSheet.absoluteFill, style]}
      >
        {!isWide && (
          <View style={[StyleSheet.absoluteFill, backgroundFrame]}>
            <BackgroundGradient />
          </View>
        )}
        <KeyDetailPane
          keyName={openKey.name}
          keyType={openKey.type}
          isSplitView={isWide}
          onBack={goBack}
          onClose={closePane}
          onKeyNameChange={onRename}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  besideList: { flex: 1 },
});
