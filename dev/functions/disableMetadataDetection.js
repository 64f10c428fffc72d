// Imported before the Admin SDK, which otherwise probes for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
