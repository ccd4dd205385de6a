import {
  defineBeliefRating,
  defineHandsOnReflection,
  defineReflection,
  defineThoughtRecord,
} from './defineExercise';
import type { ModuleDefinition } from './types';

export const LETTING_GO_GENTLY: ModuleDefinition = {
  id: 'letting-go-gently',
  title: 'Letting go, gently',
  summary: 'Start with the easiest things, and find out that you can bear the feeling.',
  lesson: {
    sections: [
      {
        heading: 'It really does hurt',
        body: 'Other people may see an old magazine. You may feel something close to grief, or alarm. You aren’t making that up, and nobody here will tell you it’s only a thing.',
      },
      {
        heading: 'Feelings move',
        body: 'At its height, the feeling says it will last for ever. Usually it softens within minutes or hours, without your doing anything. And on the days it lingers, you can still make a meal and ring a friend. Reading this won’t convince you. Trying it with something small might.',
      },
      {
        heading: 'Begin on the lowest step',
        body: 'You’ll make your own list, from easier to harder, and start at the easy end. Stay on each step until it gets a bit dull. The most precious things needn’t be on the list at all. It’s always your hand and your decision.',
      },
    ],
    keyIdea: 'You can feel the pang and still be all right.',
  },
  exercises: [
    defineReflection({
      id: 'my-easier-to-harder-list',
      title: 'My easier-to-harder list',
      estMinutes: 6,
      narrationText:
        'When you think of letting go, your mind probably jumps to the thing you could least bear to lose. But your belongings don’t all weigh the same. Let’s lay a few out like stepping stones, nearest first. Writing something down doesn’t commit you to parting with it.',
      exampleAuthor: 'Des',
      questions: [
        {
          answerKey: 'easier_things',
          question: 'What could you let go of with only a twinge?',
          hint: 'Name two or three kinds of thing. Nothing is too small.',
          example: 'Takeaway menus. Dried-up tubes of glue. Boxes for things I no longer own.',
        },
        {
          answerKey: 'middling_things',
          question: 'What would be uncomfortable, but possible on a good day?',
          hint: 'These might be around 50 out of 100.',
          example: 'Short offcuts of cable. Old trade catalogues. The second broken kettle.',
        },
        {
          answerKey: 'harder_things',
          question: 'What feels too hard for now?',
          hint: 'These can wait until you’ve had plenty of practice.',
          example: 'Anything with a working motor. My van racking.',
        },
        {
          answerKey: 'things_that_stay',
          question: 'What’s staying, whatever happens?',
          hint: 'Knowing that these are safe can make the rest easier.',
          example: 'Dad’s chisels and my apprentice papers.',
        },
      ],
      closingText:
        'Now there’s a near end to start from. Only the first stone needs your attention.',
      relatedGoal: 'Find one thing from the easy end of my list',
    }),
    defineBeliefRating({
      id: 'the-feeling-will-be-too-much',
      title: '“The feeling will be too much”',
      beliefId: 'unbearable-feeling',
      estMinutes: 4,
      narrationText:
        'Often it’s the dread of how we’ll feel that keeps a thing in the house. That dread is a forecast, and forecasts can be checked. Write yours down now, before you let anything go. Afterwards you can compare it with the weather you really got.',
      exampleAuthor: 'Maureen',
      rating: {
        question: 'How much do you believe “The feeling will be too much”?',
        hint: 'Think about letting go of something from the easy end of your list.',
        example: '70. Even for an old calendar.',
      },
      questions: [
        {
          answerKey: 'my_forecast',
          question: 'What do you expect to feel, and for how long?',
          hint: 'Be exact, so you can check. What would it stop you doing?',
          example:
            'Panicky for the rest of the day. I won’t sleep, and I’ll be out at the bin in my dressing gown.',
        },
        {
          answerKey: 'what_has_helped_before',
          question: 'What hard feeling have you come through before, and what helped?',
          hint: 'It needn’t have anything to do with belongings.',
          example: 'Waiting for my biopsy results. I walked a lot and did one hour at a time.',
        },
      ],
      closingText:
        'Your forecast is on record. So is the fact that you’ve come through hard feelings before.',
      relatedGoal: 'Take five slow breaths when a hard feeling comes',
    }),
    defineHandsOnReflection({
      id: 'one-easy-thing',
      title: 'One easy thing',
      estMinutes: 8,
      narrationText:
        'Today it’s one thing, from the very easiest end of your list. It won’t change the look of the room, and it isn’t meant to. You’re finding out what the feeling does when you let it come and keep it company for a few minutes.',
      exampleAuthor: 'Maureen',
      questionsBefore: [
        {
          answerKey: 'the_thing_and_my_forecast',
          question: 'What have you chosen, and how do you expect it to go?',
          hint: 'Choose something of your own that brings a twinge and no more.',
          example:
            'The calendar from the garage, four years old. I expect I’ll fret all afternoon.',
        },
      ],
      distressBefore: {
        question: 'With it in your hand, how uneasy do you feel?',
        hint: 'If it’s more than you bargained for, swap it for something easier.',
        example: '55. The pictures are nice.',
      },
      task: {
        title: 'Let one thing go',
        instructions: [
          'Have one look at it. Once is enough.',
          'Put it in the recycling, the bin or a bag to give away.',
          'Sit somewhere you can’t see it, with your feet on the floor.',
          'For three minutes, let the feeling be there. You needn’t argue with it.',
        ],
        safetyNote:
          'You can stop at any point. If the feeling frightens you, there are people you can talk to now.',
      },
      distressAfter: {
        question: 'After those few minutes, how uneasy do you feel?',
        hint: 'Sometimes it takes longer to settle. Staying with it is what counts.',
        example: '35. It went up first, then down.',
      },
      questionsAfter: [
        {
          answerKey: 'what_the_feeling_did',
          question: 'What did you notice while you sat?',
          hint: 'Where was the feeling, and did it change or wander?',
          example:
            'A flutter, and a strong wish to check for anything written on it. Then I caught myself wondering about lunch.',
        },
      ],
      closingText:
        'You made room for a hard feeling, and here you are. See how it is this evening, and again tomorrow.',
      relatedGoal: 'Let go of one more easy thing',
    }),
    defineThoughtRecord({
      id: 'expectation-and-what-happened',
      title: 'What I expected and what happened',
      estMinutes: 7,
      narrationText:
        'When something goes better than we feared, we tend to call it luck and forget it. Then the old fear turns up next time as good as new. This record helps the lesson stick. It works best a day or so after you’ve let something go.',
      exampleAuthor: 'Maureen',
      questions: {
        situation: {
          question: 'What did you let go of, and when?',
          hint: 'Choose a time when it was your own decision.',
          example: 'The garage calendar, on Tuesday morning.',
        },
        thought: {
          question: 'Beforehand, what did you think would happen?',
          hint: 'Your forecast may be in your journal.',
          example: 'I won’t be able to stand it. I’ll lie awake and end up fetching it back.',
        },
        feelingBefore: {
          question: 'How strong was the dread at the time?',
          hint: 'Think back to the moment just before.',
          example: '70. My hands were cold.',
        },
        evidenceFor: {
          question: 'Which parts came true?',
          hint: 'If some of it was hard, say so.',
          example:
            'I was jumpy for about half an hour. I thought of it again when the bin lorry came.',
        },
        evidenceAgainst: {
          question: 'Which parts didn’t?',
          hint: 'What did you manage to do that day anyway?',
          example:
            'I did the shopping and slept as usual. I didn’t fetch it back. Yesterday I forgot about it altogether.',
        },
        balancedThought: {
          question: 'What’s a more accurate forecast for next time?',
          hint: 'Base it on what really happened.',
          example: 'I’ll have a bad half-hour, and then I’ll get on with my day.',
        },
        feelingAfter: {
          question: 'Thinking of the next easy thing, how strong is the dread?',
          hint: 'Use your new forecast.',
          example: '40. I can spare half an hour.',
        },
      },
      closingText:
        'This is evidence from your own life. It’s worth more than anything we could tell you.',
      relatedGoal: 'Test my new forecast on one more thing',
    }),
    defineHandsOnReflection({
      id: 'all-the-way-out-of-the-door',
      title: 'All the way out of the door',
      estMinutes: 10,
      narrationText:
        'A bag can be ready to go and still be in the hall a year later. The doorstep is where a decision becomes final, so it’s natural to stall there, or to want one more look inside. Today you’ll trust the person who packed it. That was you, and you took care.',
      exampleAuthor: 'Joy',
      questionsBefore: [
        {
          answerKey: 'what_is_leaving',
          question: 'What’s ready to leave, and where is it going?',
          hint: 'One light bag or a single thing is enough. Choose the nearest place that will take it.',
          example:
            'A bag of tops that’s been by the door since Easter. The clothes bank at the end of the road.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about it going without another look?',
        hint: 'The wish to check is part of the feeling.',
        example: '65. What if there’s something in a pocket? I did check, though.',
      },
      task: {
        title: 'See it out',
        instructions: [
          'Close the bag without going through it again.',
          'Carry it to the outside bin, a collection point or whoever is having it.',
          'Come back with empty hands.',
          'Stand for a moment in the space where it used to be.',
        ],
        safetyNote:
          'Carry only what you can lift easily, and keep a hand free for the rail or the door.',
      },
      distressAfter: {
        question: 'Now you’re back, how uneasy do you feel?',
        hint: 'You can be sad and glad together.',
        example: '40. A bit wobbly, a bit proud.',
      },
      questionsAfter: [
        {
          answerKey: 'the_hardest_moment',
          question: 'Which moment was hardest, and what got you past it?',
          hint: 'You’ll be able to use that again.',
          example: 'Letting go of the handle. I said “I’ve already decided” out loud.',
        },
        {
          answerKey: 'my_regular_way_out',
          question: 'When could things leave regularly?',
          hint: 'Link it to bin day, or a journey you already make.',
          example: 'Thursdays, on the way to my late shift.',
        },
      ],
      closingText:
        'The doorstep is the hardest part, and you faced it. Whatever space you gained is yours to enjoy.',
      relatedGoal: 'Take one decided thing all the way out',
    }),
  ],
};
