import messages from './admin.json';

// Metro defers a named import until its first use, but not a default import.
export const admin = messages;
