import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectSheet } from '../collection/CorrectSheet';
import { Callout } from '../ui';

export function RecentCollectionWarning({ collection }) {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <>
      <Callout
        title={t('recycler.recent.title')}
        text={t('recycler.recent.text')}
        action={{ label: t('correct.action'), onPress: () => setIsCorrecting(true) }}
      />
      {isCorrecting && (
        <CorrectSheet collection={collection} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
