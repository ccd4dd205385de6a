export const HELP_SOURCES = [
  {
    icon: 'medical',
    pastel: 'mint',
    title: 'Start with your doctor',
    text: 'You could say: “I find it very hard to part with things, and it’s affecting how I live.” Ask about a therapist who offers CBT for this.',
  },
  {
    icon: 'flame',
    pastel: 'peach',
    title: 'Ask for a home safety visit',
    text: 'Many fire services will visit, give advice and fit smoke alarms, often for free. Ring their everyday number to ask.',
  },
  {
    icon: 'construct',
    pastel: 'butter',
    title: 'Leave risky jobs to others',
    text: 'Please don’t climb, or take on unstable piles, mould, waste or sharp objects. Your council or local health service can point you to people with the right equipment.',
  },
  {
    icon: 'home',
    pastel: 'sky',
    title: 'If you could lose your home',
    text: 'Speak to a housing adviser or a legal aid service as soon as a warning or notice arrives. They may be able to get you more time and support.',
  },
  {
    icon: 'paw',
    pastel: 'lilac',
    title: 'If someone depends on you',
    text: 'If you’re worried about a child, another adult or an animal at home, tell your doctor, social services or a vet. Asking early gives everyone more choices.',
  },
] as const;

export const HELP_LINKS = [
  {
    title: 'International OCD Foundation',
    description: 'Information, therapists and groups',
    url: 'https://hoarding.iocdf.org',
  },
  {
    title: 'Ice breaker form',
    description: 'A page to hand to your doctor',
    url: 'https://hoardingicebreakerform.org',
  },
] as const;

export const SELF_HELP_STATEMENT =
  'Sunpatch is self-help based on CBT. It can’t diagnose anything or take the place of a doctor or therapist, and nobody monitors it for emergencies.';
