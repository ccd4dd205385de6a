import {
  defineBeliefRating,
  defineHandsOnReflection,
  defineReflection,
  defineThoughtRecord,
} from './defineExercise';
import type { ModuleDefinition } from './types';

export const PAUSING_BEFORE_THINGS_COME_IN: ModuleDefinition = {
  id: 'pausing-before-things-come-in',
  title: 'Pausing before things come in',
  summary: 'Put a little time between wanting something and bringing it home.',
  lesson: {
    sections: [
      {
        heading: 'The lift of a good find',
        body: 'A bargain, a freebie, a perfectly good chair left on the pavement. Finding something can be the brightest minute of the day. There’s nothing wrong with wanting that. The trouble is that the lift is often gone by teatime, and the thing stays for years.',
      },
      {
        heading: 'An urge is like a wave',
        body: 'It builds, it peaks, and then it falls away. While it’s building, it feels as if only saying yes will end it. If you usually say yes at that point, you never get to see the rest. Given a little time, most urges ease by themselves.',
      },
      {
        heading: 'A pause leaves the choice with you',
        body: 'You aren’t giving up shopping. You’re adding a minute in which to ask yourself a few questions, and sometimes the answer will be yes. When you’re out, “Pause before acquiring” on the Learn tab will take you through it.',
      },
    ],
    keyIdea: 'Something you leave in the shop never needs sorting.',
  },
  exercises: [
    defineReflection({
      id: 'where-the-pull-is-strongest',
      title: 'Where the pull is strongest',
      estMinutes: 5,
      narrationText:
        'The pull to bring things home isn’t the same all day. It has favourite places, favourite times and favourite moods. Once you know yours, it’s less likely to catch you by surprise.',
      exampleAuthor: 'Anita',
      questions: [
        {
          answerKey: 'places_and_times',
          question: 'Where and when is it hardest to say no?',
          hint: 'Include websites, free things, and offers from people you know.',
          example: 'On my tablet in bed, in the fabric remnant groups. Worst after ten at night.',
        },
        {
          answerKey: 'mood_beforehand',
          question: 'How are you usually feeling just before?',
          hint: 'Perhaps bored, lonely, worn out, cross, or in the mood to celebrate.',
          example:
            'Lonely, if I’m honest. Some days I haven’t spoken to anyone since leaving work.',
        },
        {
          answerKey: 'what_the_find_promises',
          question: 'What does a new find seem to promise?',
          hint: 'Look past the thing to the life that comes with it.',
          example:
            'That I’ll be someone who makes quilts for everybody. And the sellers are so friendly.',
        },
        {
          answerKey: 'another_way_to_get_it',
          question: 'How else could you get a little of that?',
          hint: 'Choose something you’d enjoy, and could do at the same time of day.',
          example: 'Send my sister a voice message. Keep some hand sewing by the bed.',
        },
      ],
      closingText:
        'Underneath the pull there’s usually a reasonable need. You’ve found one more way to meet it.',
      relatedGoal: 'Enjoy one thing today that brings nothing home',
    }),
    defineReflection({
      id: 'my-three-pause-questions',
      title: 'My three pause questions',
      estMinutes: 5,
      narrationText:
        'In the shop, all the reasons to say yes arrive at once. The other reasons turn up on the bus home. So let’s write three questions now, while it’s quiet. Sunpatch will show them to you whenever you use “Pause before acquiring”.',
      exampleAuthor: 'Des',
      questions: [
        {
          answerKey: 'question_about_use',
          question: 'What could you ask yourself about using it?',
          hint: 'A question that asks for a day or a number is hard to wriggle out of.',
          example: 'What job is this for, and have I actually been asked to do it?',
        },
        {
          answerKey: 'question_about_room',
          question: 'What could you ask about room, money or what you already have?',
          hint: 'Pick whichever pinches most.',
          example: 'How many of these are in the lock-up already?',
        },
        {
          answerKey: 'question_about_my_hope',
          question: 'What could you ask to remind yourself what you’re making room for?',
          hint: 'Think back to what you’d love to do at home. Put it in your own way of speaking.',
          example: 'Do I want this more than I want our Tony round for his tea?',
        },
      ],
      closingText:
        'Those questions will be in your pocket next time. They’re there to help you choose, and yes is still allowed.',
      relatedGoal: 'Ask my three questions before one purchase',
    }),
    defineThoughtRecord({
      id: 'the-find-that-came-home',
      title: 'The find I couldn’t leave',
      estMinutes: 7,
      narrationText:
        'Think of something that came home with you when you hadn’t meant it to. There’s no telling-off here. For a moment, a very persuasive thought had the floor. Now that things are calmer, you can hear from the other side as well.',
      exampleAuthor: 'Des',
      questions: {
        situation: {
          question: 'What was the find, and where did you come across it?',
          hint: 'Add what sort of day you were having.',
          example: 'A lawnmower beside a skip on Albert Road. I’d had nothing to do all day.',
        },
        thought: {
          question: 'What told you it had to come home?',
          hint: 'Write the thought at its most convincing.',
          example: 'It only needs a switch. I’d be a fool to walk past it.',
        },
        feelingBefore: {
          question: 'Picture walking away from it. How strong is the feeling?',
          hint: 'It could be longing, worry or a sort of itch.',
          example: '85. Like leaving a tenner on the pavement.',
        },
        evidenceFor: {
          question: 'What was really good about it?',
          hint: 'You have a good eye. Say what it saw.',
          example: 'Decent make, sound motor, free. I do know how to mend it.',
        },
        evidenceAgainst: {
          question: 'What has happened to it since?',
          hint: 'Compare that with what you pictured. How about other finds like it?',
          example:
            'It’s in the hall with the other two. I haven’t ordered the switch. I haven’t got a lawn.',
        },
        balancedThought: {
          question: 'What would you like to remember at the next find?',
          hint: 'Keep it short enough to say on the spot.',
          example: 'It can be worth mending without being mine to mend.',
        },
        feelingAfter: {
          question: 'Picture walking away again. How strong is the feeling now?',
          hint: 'Take your new sentence with you.',
          example: '55. I’d still look back over my shoulder.',
        },
      },
      closingText: 'That find has been useful after all. It showed you how the pull talks.',
      relatedGoal: 'Wait an hour before saying yes to something new',
    }),
    defineHandsOnReflection({
      id: 'looking-and-leaving-it-there',
      title: 'Looking and leaving it there',
      estMinutes: 10,
      narrationText:
        'Today you’ll meet an urge on purpose, and watch what it does when you give it time. Choose somewhere only mildly tempting. A shop window will do, or a website from your armchair. Save your favourite place for when you’ve had more practice.',
      exampleAuthor: 'Joy',
      questionsBefore: [
        {
          answerKey: 'where_to_look',
          question: 'Where will you look, and what might tempt you?',
          hint: 'It helps to put your purse or card out of easy reach.',
          example:
            'The homeware aisle at the supermarket. Probably the mugs. Not the charity shop yet.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about leaving with nothing?',
        hint: 'If it’s above 70 or so, you might choose an easier place.',
        example: '50. It seems a waste of a trip.',
      },
      task: {
        title: 'Look, and let it stay',
        instructions: [
          'Find one thing you like, and enjoy looking at it.',
          'Notice where you feel the wanting. Breathe out slowly.',
          'Walk away, or close the page, without saving it for later.',
          'Do something else for five minutes, then come back here.',
        ],
      },
      distressAfter: {
        question: 'A few minutes on, how uneasy do you feel?',
        hint: 'If it came home with you after all, you still practised. Rate how you feel now.',
        example: '20. I’d stopped thinking about it by the car park.',
      },
      questionsAfter: [
        {
          answerKey: 'what_the_urge_did',
          question: 'What did the urge do as the minutes passed?',
          hint: 'When was it strongest, and what helped?',
          example:
            'Worst just as I put the mug back. It nagged me as far as the tills. Walking helped.',
        },
      ],
      closingText:
        'You watched an urge from close up. Each time you do, you learn a bit more about how long it really lasts.',
      relatedGoal: 'Admire one thing and leave it where it is',
    }),
    defineBeliefRating({
      id: 'regret-about-passing-things-up',
      title: '“If I pass this up, I’ll keep regretting it”',
      beliefId: 'lasting-regret',
      estMinutes: 4,
      narrationText:
        'Most of us remember one that got away. We don’t remember the thousands of things we walked past and never thought of again, because there’s nothing to remember. That makes regret seem likelier than it is. Let’s check your own record.',
      exampleAuthor: 'Anita',
      rating: {
        question: 'How much do you believe “If I pass this up, I’ll keep regretting it”?',
        hint: 'Think of the moment when there’s only one left.',
        example: '75. Remnants don’t come round twice.',
      },
      questions: [
        {
          answerKey: 'things_passed_up',
          question: 'Think of things you wanted last year and didn’t get. How many can you name?',
          hint: 'Then guess how many there were altogether.',
          example:
            'One, a blue cotton with herons. I must have been beaten to fifty others, and I can’t picture any of them.',
        },
        {
          answerKey: 'living_with_regret',
          question: 'When you did feel regret, how long did it last, and how did you manage?',
          hint: 'Notice whether it stopped you doing anything.',
          example:
            'I was cross for an evening. Now it’s a little “oh well” a couple of times a year.',
        },
      ],
      closingText:
        'Regret may call in now and then. You’ve managed it before, and you can rate this again after some more practice.',
      relatedGoal: 'Unsubscribe from one shop’s e-mails or alerts',
    }),
  ],
};
