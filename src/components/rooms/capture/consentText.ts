export const CONSENT_TITLE = 'Send this photo for analysis?';

export const CONSENT_MESSAGE =
  'Sunpatch’s own software rates it and keeps a private copy in your account. Other members and moderators can’t see it, and you can delete it at any time.';
