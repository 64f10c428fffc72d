import { useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { DeletionStatus } from './DeletionStatus';

/**
 * Shows the status of an account deletion in place of `children`. Deleting the Auth user ends the session, so the gate
 * stores the uid and keeps the result visible until the user dismisses it.
 */
export function DeletionGate({ children }) {
  const { api } = useServices();
  const { uid, user } = useAuth();
  const [requestingUid, setRequestingUid] = useState(null);
  const [dismissedUid, setDismissedUid] = useState(null);
  const hasRequestedDeletion = user === null || Boolean(user?.deletionRequestedAt);

  function dismissStatus() {
    setDismissedUid(requestingUid);
    api.signOut();
  }

  if (hasRequestedDeletion && uid !== requestingUid) setRequestingUid(uid);
  if (!hasRequestedDeletion && requestingUid === dismissedUid) return children;
  return <DeletionStatus pendingSince={user?.deletionRequestedAt} onSignOut={dismissStatus} />;
}
