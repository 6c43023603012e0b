import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { DraftRecoverySheet } from '../components/scan/DraftRecoverySheet';
import { Scanner } from '../components/scan/Scanner';
import { ScanOverlay } from '../components/scan/ScanOverlay';
import { TypedCodeSheet } from '../components/scan/TypedCodeSheet';
import { useAppearance } from '../hooks/useAppearance';
import { useHasDraft } from '../hooks/useDraft';
import { useIsForeground } from '../hooks/useIsForeground';
import { useStores } from '../hooks/useStores';
import { layout } from '../styles/layout';

export function ScanScreen({ navigation }) {
  const { draft, lookup, stats } = useStores();
  const { colors } = useAppearance();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const hasDraft = useHasDraft();
  const [isTyping, setIsTyping] = useState(false);
  useFocusEffect(useCallback(() => stats.subscribeToday(), [stats]));

  function openRecycler(recyclerId) {
    setIsTyping(false);
    draft.dismissLastSaved();
    lookup.lookUpRecycler(recyclerId);
    navigation.navigate('Recycler');
  }

  return (
    <View style={[layout.fill, { backgroundColor: colors.cameraBackground }]}>
      <ScanOverlay>
        <Scanner
          isActive={isFocused && isForeground}
          isPaused={isTyping || hasDraft}
          onRecyclerId={openRecycler}
          onTypeCode={() => setIsTyping(true)}
        />
      </ScanOverlay>
      {isTyping && (
        <TypedCodeSheet onRecyclerId={openRecycler} onClose={() => setIsTyping(false)} />
      )}
      {isFocused && hasDraft && <DraftRecoverySheet />}
    </View>
  );
}
