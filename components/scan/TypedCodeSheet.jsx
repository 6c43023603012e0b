import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTypedCode } from '../../domain/recyclerCode';
import { LEFT_TO_RIGHT } from '../../styles/layout';
import { ActionButton, BottomSheet, TextField } from '../ui';

// An Android dialog gets window focus shortly after it is shown; until then no keyboard opens.
const FOCUS_DELAY_MS = 100;

export function TypedCodeSheet({ onRecyclerId, onClose }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitCode() {
    const recyclerId = parseTypedCode(text);
    if (recyclerId === null) setIsInvalid(true);
    else onRecyclerId(recyclerId);
  }

  return (
    <BottomSheet
      title={t('scan.typed.title')}
      hasUnsavedText={text !== ''}
      onShow={() => setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS)}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        submitBehavior="submit"
        label={t('scan.typed.label')}
        hint={t('scan.typed.hint')}
        error={isInvalid ? t('scan.typed.invalid') : null}
        placeholder="XXXX XXXX XXXX XX"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        style={LEFT_TO_RIGHT}
      />
      <ActionButton label={t('scan.typed.action')} onPress={submitCode} />
    </BottomSheet>
  );
}
