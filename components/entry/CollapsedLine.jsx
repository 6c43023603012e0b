import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatLineDetails } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { LineRow } from '../collection/LineRow';
import { Panel, Touchable } from '../ui';
import { getIncompleteLineKey } from './draftHints';
import { RemoveLineButton } from './RemoveLineButton';

/** Takes the fields of an evaluated line as props, so that typing in another line skips it. */
export const CollapsedLine = memo(function CollapsedLine({ lineKey, onSelect, ...line }) {
  const { t } = useTranslation();
  const problem = line.isComplete ? null : t(getIncompleteLineKey(line));
  const name = t(`wasteTypes.${line.wasteType}.name`);
  return (
    <Panel style={styles.panel}>
      <Touchable
        aria-label={t('entry.editLine', { line: `${name}, ${problem ?? formatLineDetails(line)}` })}
        onPress={() => onSelect(lineKey)}
        style={layout.fill}
      >
        <LineRow line={line} warning={problem} />
      </Touchable>
      <RemoveLineButton lineKey={lineKey} wasteType={line.wasteType} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingEnd: SPACING.xxs,
  },
});
