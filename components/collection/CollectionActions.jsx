import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canVoid } from '../../domain/collection';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useReceiptSharing } from '../../hooks/useSharing';
import { layout } from '../../styles/layout';
import { ActionButton } from '../ui';
import { CorrectSheet } from './CorrectSheet';
import { VoidSheet } from './VoidSheet';

const MINUTE_MS = 60_000;

/** Share receipt, and Correct and Void for as long as the void window is open. */
export function CollectionActions({ collection }) {
  const { t } = useTranslation();
  const now = useCurrentTime(1000);
  const receiptSharing = useReceiptSharing(collection);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isVoidable = canVoid(collection, now);
  return (
    <>
      <View style={layout.columns}>
        <ActionButton
          variant="outlined"
          icon={isVoidable ? undefined : 'share-variant-outline'}
          label={t('collection.share')}
          isBusy={receiptSharing.isPending}
          onPress={receiptSharing.runAction}
          style={styles.button}
        />
        {isVoidable && (
          <ActionButton
            variant="outlined"
            label={t('correct.action')}
            onPress={() => setOpenSheet('correct')}
            style={styles.button}
          />
        )}
      </View>
      {isVoidable && (
        <ActionButton
          variant="danger"
          label={t('void.button', {
            minutes: Math.ceil((collection.voidableUntil - now) / MINUTE_MS),
          })}
          onPress={() => setOpenSheet('void')}
        />
      )}
      {openSheet === 'correct' && <CorrectSheet collection={collection} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidSheet collection={collection} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
