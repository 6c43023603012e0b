import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { EntryFooter } from '../components/entry/EntryFooter';
import { EntryHeader } from '../components/entry/EntryHeader';
import { LineList } from '../components/entry/LineList';
import { RefusalSheet } from '../components/recycler/RefusalSheet';
import { ConfirmSheet } from '../components/ui';
import { useDraft } from '../hooks/useDraft';
import { useDraftExit } from '../hooks/useDraftExit';
import { useStoreField, useStores } from '../hooks/useStores';
import { layout } from '../styles/layout';

// A window this short (split screen) has no more room than a small phone with the keypad open.
const MIN_EXPANDED_WINDOW_HEIGHT = 480;

export function EntryScreen({ navigation }) {
  const { t } = useTranslation();
  const stores = useStores();
  const { draft, rates, evaluation, isClosed } = useDraft();
  const { isAskingToDiscard, keepDraft } = useDraftExit({ draft, isClosed });
  const errorCode = useStoreField('draft', 'errorCode');
  const isKeypadOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const isWindowShort = useWindowDimensions().height < MIN_EXPANDED_WINDOW_HEIGHT;
  const isCollapsed = isKeypadOpen || isWindowShort;

  function openSummary() {
    Keyboard.dismiss();
    navigation.navigate('Summary');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <EntryHeader draft={draft} isCollapsed={isCollapsed} />
      <LineList lines={evaluation.lines} rates={rates} errorCode={errorCode} />
      <EntryFooter evaluation={evaluation} isCollapsed={isCollapsed} onRecord={openSummary} />
      {!isClosed && !isAskingToDiscard && <RefusalSheet recyclerId={draft.recyclerId} />}
      {isAskingToDiscard && (
        <ConfirmSheet
          title={t('entry.discard.title')}
          text={t('entry.discard.text')}
          confirm={{
            variant: 'danger',
            label: t('entry.discard.action'),
            onPress: stores.draft.discardDraft,
          }}
          cancelLabel={t('entry.discard.keep')}
          onClose={keepDraft}
        />
      )}
    </KeyboardAvoidingView>
  );
}
