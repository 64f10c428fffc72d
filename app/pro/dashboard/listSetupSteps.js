const DOCUMENT_STEP_STATUSES = { none: 'open', pending: 'pending', rejected: 'rejected', verified: 'done' };

function getStepStatus(isDone) {
  return isDone ? 'done' : 'open';
}

/** Returns the `{ name, status }` of each step that a provider takes before riders can book them. */
export function listSetupSteps({ provider, hasOffer, hasSlot }) {
  const canAddSlots = provider.verificationStatus === 'verified' && hasOffer;
  return [
    { name: 'profile', status: getStepStatus(provider.spots.length > 0 && provider.languages.length > 0) },
    { name: 'documents', status: DOCUMENT_STEP_STATUSES[provider.verificationStatus] },
    { name: 'offer', status: getStepStatus(hasOffer) },
    { name: 'slots', status: canAddSlots ? getStepStatus(hasSlot) : 'locked' },
  ];
}
