import { defineBeliefRating, defineHandsOnReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const JUST_IN_CASE: ModuleDefinition = {
  id: 'just-in-case',
  title: '“I might need it”',
  summary: 'Put your beliefs about usefulness and waste to a fair test.',
  lesson: {
    sections: [
      {
        heading: 'Good values, working too hard',
        body: 'Being prepared and wasting nothing are things to be proud of. You may have learned them when money was short, or from someone who had known real want. You can hold on to those values. The question is whether they’re still looking after you.',
      },
      {
        heading: '“Could” and “will”',
        body: 'Could this come in useful? For an inventive person the answer is always yes, so the question can’t help you choose. Try some others. Will I use it this year? Could I find it when I needed it? What would I do if I didn’t have it?',
      },
      {
        heading: 'Space can be wasted too',
        body: 'A thing that waits in a pile for ten years hasn’t been saved from waste, because nobody has had the use of it. Meanwhile the bed or table underneath has gone unused as well. Your rooms, your time and your comfort belong in the sum.',
      },
    ],
    keyIdea: 'Being resourceful is in you. It doesn’t all have to be in the cupboard.',
  },
  exercises: [
    defineBeliefRating({
      id: 'responsibility-for-waste',
      title: '“It’s up to me that nothing is wasted”',
      beliefId: 'responsibility-for-waste',
      estMinutes: 5,
      narrationText:
        'The world makes far more things than it looks after, and you may feel that more keenly than most. But it’s a very large job for one person and one home. Let’s work out what a fair share of it would be.',
      exampleAuthor: 'Des',
      rating: {
        question: 'How much do you believe “It’s up to me that nothing is wasted”?',
        hint: 'Think of how it feels to see something usable in a bin.',
        example: '90. It feels like a crime.',
      },
      questions: [
        {
          answerKey: 'who_shares_the_responsibility',
          question: 'Think of one thing you’ve saved from waste. Who else had a hand in it?',
          hint: 'Someone designed it, made it, sold it, perhaps gave up on it. What share is left for you?',
          example:
            'A printer. The firm that made it so it can’t be opened, the shop, and the man who dumped it. My share’s about nothing, and I’m the one housing it.',
        },
        {
          answerKey: 'my_fair_share',
          question: 'What would doing your fair share look like?',
          hint: 'Think what you would ask of a neighbour who cared as much as you do.',
          example:
            'Buy little, mend my own things, take dead electricals to the right bay at the tip. I wouldn’t ask him to give up his bedroom.',
        },
      ],
      closingText:
        'You can care about waste and still put some of it down. It was never all yours to carry.',
      relatedGoal: 'Recycle one thing I’ve been saving from waste',
    }),
    defineThoughtRecord({
      id: 'kept-just-in-case',
      title: 'Kept just in case',
      estMinutes: 7,
      narrationText:
        'Keeping something just in case is a kind of insurance, and you pay for it in space. Some policies are well worth having. Others cost more than they could ever pay out. Choose one thing you keep plenty of, and let’s read the small print.',
      exampleAuthor: 'Maureen',
      questions: {
        situation: {
          question: 'What are you keeping just in case?',
          hint: 'Say roughly how many there are, and where.',
          example: 'Margarine tubs and jam jars. About eighty, on the kitchen table and under it.',
        },
        thought: {
          question: 'In case of what?',
          hint: 'Describe the day when you need it and it’s gone.',
          example:
            'The minute they go I’ll need them, and I’ll have to pay for something I had for free.',
        },
        feelingBefore: {
          question: 'Imagine being without them. How strong is the feeling?',
          hint: 'It may feel like being unprepared or unprotected.',
          example: '65. Anxious and a bit exposed.',
        },
        evidenceFor: {
          question: 'When have you really needed one?',
          hint: 'Count the times in the past year. If replacing it would be hard to afford, that counts too.',
          example: 'I use two or three for leftovers. I gave Sheila four jars for her chutney.',
        },
        evidenceAgainst: {
          question: 'How would you manage with fewer?',
          hint: 'Could you borrow, make do, or wait for another to come along?',
          example:
            'That’s seven in a year, out of eighty. A new one turns up every week anyway. A bowl with a plate on top does the same job.',
        },
        balancedThought: {
          question: 'How much would be enough?',
          hint: 'Try giving it a number, or a space it has to fit in.',
          example:
            'Ten would cover any year I’ve ever had. I need the table more often than I need the other seventy.',
        },
        feelingAfter: {
          question: 'Imagine having just that much. How strong is the feeling?',
          hint: 'Picture the space as well.',
          example: '35. Ten is still quite a few.',
        },
      },
      closingText:
        'You’ve worked out what enough looks like for one thing. You can be prepared and have room as well.',
      relatedGoal: 'Pick out the best few of something I have plenty of',
    }),
    defineThoughtRecord({
      id: 'waiting-for-the-perfect-new-owner',
      title: 'Waiting for the perfect new owner',
      estMinutes: 7,
      narrationText:
        'Sometimes you’re willing to part with a thing, but only to the right person, or for the right price, or once it’s mended. That comes from care. It can also mean a very long wait, for you and for the thing. Let’s see whether a good-enough home would do.',
      exampleAuthor: 'Colin',
      questions: {
        situation: {
          question: 'What’s waiting for the right person, and how long has it waited?',
          hint: 'It might be something you mean to sell, mend or pass on.',
          example:
            'Thirty years of railway magazines, in order. I decided they could go five years ago.',
        },
        thought: {
          question: 'What do you think would happen if it went to just anyone?',
          hint: 'Include what you feel that would say about you.',
          example:
            'They’d be split up by someone who doesn’t know what they are. I’d have let them down.',
        },
        feelingBefore: {
          question: 'How strong is the feeling when you think that?',
          hint: 'People often feel guilty or protective.',
          example: '70. Protective.',
        },
        evidenceFor: {
          question: 'What are the reasons to keep waiting?',
          hint: 'Is there a real person, with a name, who has said yes?',
          example:
            'A full run is fairly unusual. A collector might want it, though I don’t know one.',
        },
        evidenceAgainst: {
          question: 'What is the waiting doing, to it and to you?',
          hint: 'Think, too, of how your own best finds reached you.',
          example:
            'The bottom ones are getting damp. Nobody’s read them. I found my first copy at a jumble sale, and I was just anyone.',
        },
        balancedThought: {
          question: 'What would a good-enough send-off be?',
          hint: 'You could allow one try and one date, then take the simple route.',
          example:
            'I’ll offer them to the heritage line once. If it’s no by the end of the month, the hospice shop can find their reader.',
        },
        feelingAfter: {
          question: 'With that plan, how strong is the feeling?',
          hint: 'Imagine someone you’ll never meet being pleased with it.',
          example: '45. I rather like the thought of some lad finding one.',
        },
      },
      closingText:
        'You’ve looked after it this far. The next part of its story can be somebody else’s job.',
      relatedGoal: 'Pass one thing on to a good-enough home',
    }),
    defineHandsOnReflection({
      id: 'a-week-without-it',
      title: 'A week without it',
      estMinutes: 8,
      narrationText:
        'Here’s an experiment you can undo. You’ll put one just-in-case thing out of reach for a week, and see how life goes. It stays yours the whole time. Setting it up takes a few minutes, and you can carry on with the programme while the week runs.',
      exampleAuthor: 'Anita',
      questionsBefore: [
        {
          answerKey: 'the_thing_to_do_without',
          question: 'What will you try living without?',
          hint: 'Choose something you keep to hand but seldom use.',
          example: 'The stack of pattern magazines beside the sofa.',
        },
        {
          answerKey: 'my_prediction',
          question: 'How often do you expect to need it, or think of it?',
          hint: 'Put a number on it, so you can check.',
          example: 'I’ll need one at least twice, and I’ll think about them every evening.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about a week without it?',
        hint: 'Remember that you can fetch it if you truly need it.',
        example: '50. I like knowing they’re there.',
      },
      task: {
        title: 'Set up your experiment',
        instructions: [
          'Put it in a bag or box that you can’t see into.',
          'Write the date a week from today on the outside.',
          'Put it somewhere out of sight, away from heat and off your path.',
          'Go back and sit where you’d normally see it.',
        ],
        safetyNote:
          'Don’t use anything that keeps you well or safe, such as medicines, glasses, keys or a walking aid.',
      },
      distressAfter: {
        question: 'With it out of sight, how uneasy do you feel?',
        hint: 'This is only the first few minutes of the week.',
        example: '40. The corner looks strange.',
      },
      questionsAfter: [
        {
          answerKey: 'what_the_result_will_mean',
          question: 'What will you do if you needed it? And if you didn’t?',
          hint: 'Deciding now keeps the test fair.',
          example:
            'Any I go and fetch can have shelf space. If I fetch none, half go to the library sewing group.',
        },
      ],
      closingText:
        'Your experiment is running. In a week, open this entry in your journal and add what happened.',
      relatedGoal: 'Mark the end of my week’s experiment on the calendar',
    }),
  ],
};
