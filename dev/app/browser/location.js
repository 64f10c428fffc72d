const POSITION_TIMEOUT_MS = 8000;

function requestPosition() {
  return new Promise((resolve) => {
    // The Geolocation API's own timeout excludes the time that its prompt stays unanswered.
    setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
    );
  });
}

export const location = {
  async getPosition({ shouldPrompt }) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'denied') return { status: 'blocked' };
    if (state === 'prompt' && !shouldPrompt) return { status: 'undetermined' };
    return requestPosition();
  },
};
