import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { certificateSchema } from '../../../functions/domain/schemas/verification';
import { hasPendingDocument } from '../../../functions/domain/verification';
import { useAction } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';

const EMPTY_CERTIFICATE = { issuer: '', number: '', expiresOn: null };

/** Tracks which of `documents` is shown, by default the first pending one, and approves it. */
export function useDocumentReview({ documents, onLastApproval }) {
  const { api, device } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const [loadedId, setLoadedId] = useState(null);
  const approval = useAction(approveDocument);
  const certificateForm = useForm({
    schema: certificateSchema,
    initialValues: EMPTY_CERTIFICATE,
    onSubmit: approval.run,
  });

  const document =
    documents.find(({ id }) => id === selectedId) ??
    documents.find(({ status }) => status === 'pending') ??
    documents[0];
  const isPending = document?.status === 'pending';
  const needsCertificateDetails = isPending && document.kind === 'certificate';

  async function approveDocument(certificate = null) {
    await api.callFunction('reviewDocument', { documentId: document.id, decision: 'approved', certificate });
    device.haptics.notifySuccess();
    setSelectedId(null);
    if (!hasPendingDocument(documents.filter(({ id }) => id !== document.id))) await onLastApproval();
  }

  function selectDocument(documentId) {
    approval.clearError();
    setSelectedId(documentId);
  }

  return {
    document,
    isPending,
    isLoaded: document?.id === loadedId,
    needsCertificateDetails,
    certificateForm,
    approval: needsCertificateDetails ? { ...approval, run: certificateForm.submitForm } : approval,
    selectDocument,
    markLoaded: () => setLoadedId(document.id),
  };
}
