import { defineBeliefRating, defineReflection } from './defineExercise';
import type { ModuleDefinition } from './types';

export const STARTING_WHERE_YOU_ARE: ModuleDefinition = {
  id: 'starting-where-you-are',
  title: 'Starting where you are',
  summary: 'Find your own reasons for making room. Nothing has to move yet.',
  lesson: {
    sections: [
      {
        heading: 'You can stay in your chair',
        body: 'Perhaps people have told you what to do about your home. Perhaps you have told yourself, at three in the morning. This module asks for none of that. You won’t be moving or parting with anything. You will only be thinking about what you want.',
      },
      {
        heading: 'It’s normal to want two things',
        body: 'You can long for a clear table and also want to keep everything on it. That doesn’t mean you aren’t ready. Your belongings are there for reasons, and those reasons deserve a fair hearing. So does the part of you that would like to sit down to a meal.',
      },
      {
        heading: 'How this works',
        body: 'Sunpatch is self-help based on cognitive behavioural therapy, or CBT. The idea is that thoughts, feelings and habits hold each other in place, so a small change in one can loosen the others. Each exercise takes a few minutes. One or two a week is a good pace, and your answers go only into your private journal.',
      },
    ],
    keyIdea: 'It’s your home. You decide what changes, and when.',
  },
  exercises: [
    defineReflection({
      id: 'hopes-for-my-home',
      title: 'What I’d love to do at home',
      estMinutes: 4,
      narrationText:
        'Let’s begin with what you miss. Leave aside how your home looks, and think about what you would like to do in it. It might be very ordinary: baking, a long bath, a friend on the sofa. An ordinary wish is a good thing to steer by.',
      exampleAuthor: 'Maureen',
      questions: [
        {
          answerKey: 'my_hope',
          question: 'If there were room, what would you love to do at home?',
          hint: 'Choose one thing. It can be something you used to do, or never had the chance to.',
          example:
            'Make scones with my granddaughter at the kitchen table. She’s seven and has never been past the porch.',
        },
        {
          answerKey: 'how_it_would_be',
          question: 'Picture yourself doing it. What do you notice?',
          hint: 'Think of the time of day, the sounds and smells, and who is with you.',
          example:
            'Saturday morning, radio on. She’s kneeling on a chair with flour up her arms. I’m not listening out for the doorbell.',
        },
        {
          answerKey: 'why_it_matters',
          question: 'Why does this matter to you?',
          hint: 'Give your own reason, even if other people would give a different one.',
          example: 'My nan’s kitchen was where I felt safest. I’d like to be that for someone.',
        },
      ],
      closingText:
        'That wish is yours, and it’s in your journal now. Read it again on a day when you wonder why you’re bothering.',
      relatedGoal: 'Write my hope on a note and put it where I’ll see it',
    }),
    defineReflection({
      id: 'what-keeping-gives-and-costs',
      title: 'What keeping gives me and costs me',
      estMinutes: 6,
      narrationText:
        'Nobody keeps things for no reason. Belongings can bring comfort, company, or the feeling of being ready for anything. They can also take up space, time and peace of mind. Here you’ll put both sides on the same page. Neither has to win.',
      exampleAuthor: 'Des',
      questions: [
        {
          answerKey: 'what_keeping_gives_me',
          question: 'What does keeping things give you?',
          hint: 'Be generous. Security, pleasure, memories and ideas all count.',
          example:
            'If anything breaks, I’ve got the part. I like being the one people can ask. It makes me feel I’m still in the trade.',
        },
        {
          answerKey: 'what_keeping_costs_me',
          question: 'And what does it cost you?',
          hint: 'Think of space, money, sleep, time spent searching, or people you see less.',
          example:
            'The lock-up is £90 a month. I eat standing up. My brother and I always meet at the pub, and he knows why.',
        },
        {
          answerKey: 'worry_about_changing',
          question: 'What worries you about changing?',
          hint: 'A worry that’s written down is easier to plan around.',
          example: 'That once I start, someone will turn up with a skip and I’ll have no say.',
        },
        {
          answerKey: 'a_fair_balance',
          question: 'What would you like to hold on to, and what would you like back?',
          hint: 'You’re allowed some of each.',
          example: 'Hold on to my good tools and being useful. Get back a table and two chairs.',
        },
      ],
      closingText:
        'You gave both sides a fair hearing. Mixed feelings can come along with you. They don’t need settling first.',
      relatedGoal: 'Notice one moment today when more room would help',
    }),
    defineBeliefRating({
      id: 'small-steps-can-change-my-home',
      title: '“Small steps can change my home”',
      beliefId: 'small-steps',
      estMinutes: 3,
      narrationText:
        'When there’s a lot to do, ten minutes can seem like nothing at all. This exercise asks how much you believe in small steps today. A low number is every bit as welcome as a high one. You’ll meet the same sentence in the last module, and can see whether anything has shifted.',
      exampleAuthor: 'Anita',
      rating: {
        question: 'How much do you believe “Small steps can change my home”?',
        hint: 'Go by how true it feels, whatever you think the answer ought to be.',
        example: '20. I’d like to believe it, but I mostly don’t.',
      },
      questions: [
        {
          answerKey: 'reason_for_my_rating',
          question: 'What led you to that number?',
          hint: 'Past attempts often have a say in it.',
          example:
            'I’ve taken whole weeks off to do the spare room and ended up in tears by Tuesday. If a week can’t do it, how can ten minutes?',
        },
        {
          answerKey: 'when_small_steps_worked',
          question: 'Where else in life has a little at a time added up?',
          hint: 'Perhaps learning something, saving up, or getting better after an illness.',
          example:
            'My knee. Those exercises seemed silly for two months, and then one day I walked to the shops.',
        },
      ],
      closingText:
        'That’s your starting point. You don’t have to believe in small steps before you try one.',
      relatedGoal: 'Put one thing where I’d like it to live',
    }),
    defineReflection({
      id: 'one-corner-to-begin-with',
      title: 'One corner to begin with',
      estMinutes: 5,
      narrationText:
        'A whole home is too much for anyone to hold in mind. So choose one small place, about the size of a tea tray. The best first place is one you see every day, with nothing too precious in it. Today you’re only choosing.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'my_corner',
          question: 'Which small place will you begin with?',
          hint: 'A chair seat, one step, or the bit of worktop by the kettle is plenty.',
          example: 'The little table beside my armchair.',
        },
        {
          answerKey: 'what_is_there_now',
          question: 'What’s there at the moment?',
          hint: 'Just name the things, as you would on a shopping list. Leave out any telling-off.',
          example:
            'Newspapers, seed catalogues, some post, two pairs of glasses, and a lamp I can’t reach to switch on.',
        },
        {
          answerKey: 'what_it_will_be_for',
          question: 'What would you like that place to be for?',
          hint: 'A space with a job to do is easier to keep.',
          example: 'The lamp, my tea and the book I’m reading.',
        },
        {
          answerKey: 'my_first_move',
          question: 'What’s the smallest first move, and when might you make it?',
          hint: 'Make it so small that you could do it on a tired day.',
          example: 'Tomorrow after breakfast, take the spare glasses up to the bedroom.',
        },
      ],
      closingText: 'You have a place to begin. The rest of your home can wait its turn.',
      relatedGoal: 'Spend two minutes at my chosen corner',
    }),
  ],
};
