import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from './DeletionSheet';
import { SignOutSheet } from './SignOutSheet';

/** The account actions that Profile and the verification gate share. Render `sheet` once. */
export function useAccountSheets({ deletionDueAt }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return {
    deletionLabel: t(deletionDueAt ? 'deletion.requested' : 'deletion.action'),
    openDeletion: () => setOpenSheet('deletion'),
    openSignOut: () => setOpenSheet('signOut'),
    sheet: (
      <>
        {openSheet === 'deletion' && (
          <DeletionSheet deletionDueAt={deletionDueAt} onClose={closeSheet} />
        )}
        {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      </>
    ),
  };
}
