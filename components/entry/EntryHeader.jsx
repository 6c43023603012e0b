import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RecyclerStrip } from '../recycler/RecyclerStrip';
import { GradientHeader, HeaderBar, IconButton } from '../ui';

/** While collapsed, it offers to hide the keypad, because the iOS decimal keypad has no Done key. */
export const EntryHeader = memo(function EntryHeader({ draft, isCollapsed }) {
  const { t } = useTranslation();
  if (!isCollapsed) {
    return (
      <GradientHeader>
        <HeaderBar title={t('entry.title')} />
        <RecyclerStrip draft={draft} />
      </GradientHeader>
    );
  }
  return (
    <GradientHeader isCollapsed>
      <HeaderBar
        title={draft.recyclerName ?? t('entry.title')}
        titleVariant="subtitle"
        action={
          <IconButton
            icon="keyboard-close"
            color="onDark"
            label={t('entry.hideKeypad')}
            onPress={() => Keyboard.dismiss()}
          />
        }
      />
    </GradientHeader>
  );
});
