export const PRIVACY_SECTIONS = [
  {
    title: 'Only on this phone',
    icon: 'phone-portrait',
    pastel: 'mint',
    paragraphs: [
      'A room photo stays here unless you agree to send it. If you say no, it is not sent to Sunpatch.',
      'Unfinished drafts stay here too. Anyone who can open this phone can open Sunpatch, unless you turn on app lock.',
    ],
  },
  {
    title: 'In your account, for you',
    icon: 'lock-closed',
    pastel: 'sky',
    paragraphs: [
      'Your e-mail address, goals, journal, exercises, rooms, ratings, plans and the photos you agreed to send are kept on the Sunpatch server, so a new phone can bring them back.',
      'Other members and moderators cannot see any of it. What you write in your journal is encrypted where it is stored. The people who run the server hold that key and can reach the stored files.',
      'Photos are rated by a program on our own server. They are not passed to an AI company or used for training. Location details are removed first.',
    ],
  },
  {
    title: 'Shared with members',
    icon: 'people',
    pastel: 'rose',
    paragraphs: [
      'Only your posts and replies, with their photos, your display name and a picture of your pet. Faces are blurred unless you turn that off, and you see each photo before it is posted.',
      'Moderators read posts and replies that are reported or held. Nobody is told who made a report.',
    ],
  },
  {
    title: 'Never',
    icon: 'hand-left',
    pastel: 'butter',
    paragraphs: ['Sunpatch has no adverts and no tracking, and it sells nothing about you.'],
  },
  {
    title: 'If you leave',
    icon: 'exit',
    pastel: 'lilac',
    paragraphs: [
      'Signing out removes your things from this phone. Deleting your account hides your photos and name at once, and erases everything from the server within 30 days.',
    ],
  },
] as const;
