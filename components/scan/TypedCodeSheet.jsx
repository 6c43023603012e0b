import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTypedCode } from '../../domain/recyclerCode';
import { LEFT_TO_RIGHT } from '../../styles/layout';
import { ActionButton, BottomSheet, TextField } from '../ui';

export function TypedCodeSheet({ onRecyclerId, onClose }) {
  const { t } = useTranslation();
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
    <BottomSheet title={t('scan.typed.title')} hasUnsavedText={text !== ''} onClose={onClose}>
      <TextField
        autoFocus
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
