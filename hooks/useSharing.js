import { useState } from 'react';

import { getReference } from '../domain/collection';
import { formatDate, formatError } from '../localization/format';
import { buildHistoryCsv } from '../utils/historyCsv';
import { buildReceiptHtml } from '../utils/receiptHtml';
import { useAgent } from './useAgent';
import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useDevice';
import { useSnackbar } from './useSnackbar';
import { useStores } from './useStores';

/** Like `useAsyncAction`, and reports a failure or a rejection of `share` in the snackbar. */
function useShareAction(share) {
  const showSnackbar = useSnackbar();
  return useAsyncAction(() => share().catch(() => ({ errorCode: 'share_failed' })), {
    onError: (errorCode) => showSnackbar(formatError(errorCode)),
  });
}

export function useReceiptSharing(collection) {
  const { sharing } = useDevice();
  const agent = useAgent();
  return useShareAction(() =>
    sharing.sharePdf({
      html: buildReceiptHtml(collection, agent.fullName),
      fileName: `weighpoint-receipt-${getReference(collection.id)}.pdf`,
    }),
  );
}

/** Exports the filtered History. An incomplete result waits for `partialExport` to be confirmed. */
export function useHistoryExport() {
  const { sharing } = useDevice();
  const { history, sync } = useStores();
  const [partialCollections, setPartialCollections] = useState(null);

  function shareCsv(collections) {
    return sharing.shareTextFile({
      text: buildHistoryCsv(collections),
      fileName: `weighpoint-history-${formatDate(sync.getCurrentTime(), 'yyyy-MM-dd')}.csv`,
      mimeType: 'text/csv',
    });
  }

  const fullExport = useShareAction(async () => {
    const { collections, isPartial, errorCode } = await history.getExportCollections();
    if (errorCode) return { errorCode };
    return isPartial ? setPartialCollections(collections) : shareCsv(collections);
  });
  const closePartialExport = () => setPartialCollections(null);
  // The agent closes the sheet. On iOS, sharing can resolve while its own sheet is still open, and
  // a Modal that is unmounted under that one stays on the screen and takes every touch.
  const partialExport = useShareAction(() => shareCsv(partialCollections));

  return { fullExport, partialExport: partialCollections && partialExport, closePartialExport };
}
