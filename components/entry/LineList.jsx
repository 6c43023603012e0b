import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_LINE_COUNT } from '../../domain/limits';
import { useScrollToReveal } from '../../hooks/useScrollToReveal';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../styles/tokens';
import { ActionButton, AppText, ErrorCallout, Placeholder } from '../ui';
import { CollapsedLine } from './CollapsedLine';
import { LineEditor } from './LineEditor';

/** Shows one line in the editor, kept above the keypad, and the other lines collapsed. */
export const LineList = memo(function LineList({ lines, rates, errorCode }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const [selectedKey, setSelectedKey] = useState(null);
  const { scrollRef, handleViewportLayout, handleTargetLayout } = useScrollToReveal();
  const activeLine = lines.find((line) => line.key === selectedKey) ?? lines.at(-1);
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={handleViewportLayout}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ErrorCallout errorCode={errorCode} />
      {lines.length === 0 && <Placeholder icon="scale" title={t('entry.empty')} />}
      {lines.map(({ key, ...line }) =>
        key === activeLine.key ? (
          <LineEditor
            key={key}
            line={activeLine}
            rate={rates[line.wasteType]}
            onLayout={handleTargetLayout}
          />
        ) : (
          <CollapsedLine key={key} lineKey={key} onSelect={setSelectedKey} {...line} />
        ),
      )}
      {lines.length < MAX_LINE_COUNT ? (
        <ActionButton
          variant="dashed"
          icon="plus"
          label={t('entry.addLine')}
          onPress={() => setSelectedKey(draft.addLine())}
        />
      ) : (
        <AppText variant="small" color="muted" align="center">
          {t('entry.lineLimit', { limit: MAX_LINE_COUNT })}
        </AppText>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.md } });
