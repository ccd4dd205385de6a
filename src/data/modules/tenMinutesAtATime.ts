import { defineHandsOnReflection, defineReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const TEN_MINUTES_AT_A_TIME: ModuleDefinition = {
  id: 'ten-minutes-at-a-time',
  title: 'Ten minutes at a time',
  summary: 'Build a simple way to plan, sort and decide that won’t wear you out.',
  lesson: {
    sections: [
      {
        heading: 'Deciding is tiring work',
        body: 'One carrier bag can hold sixty decisions. No wonder a whole weekend of sorting leaves you flat for a month. Ten minutes is short enough to start on an ordinary day, and you finish with something left for tomorrow.',
      },
      {
        heading: 'Moving a thing isn’t deciding about it',
        body: 'It’s easy to spend an hour picking things up, thinking hard, and putting them down somewhere else “for now”. It helps to have only a few choices, settled beforehand. Then each thing gets one question: which of these does it join?',
      },
      {
        heading: 'Leave time to finish',
        body: 'Keep the last couple of minutes for carrying things to where they belong, so that your sorted piles don’t melt back together. Then stop, even if it’s going well. “Sorting practice” on the Learn tab can keep the time and the count for you.',
      },
    ],
    keyIdea: 'A good-enough decision, made today, makes room.',
  },
  exercises: [
    defineReflection({
      id: 'a-regular-time-that-suits-me',
      title: 'A regular time that suits me',
      estMinutes: 4,
      narrationText:
        'If you wait until you feel like sorting, it could be a long wait. That’s true for nearly everyone. It’s easier to tuck ten minutes in behind something you already do, so the day itself reminds you.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'my_best_time',
          question: 'When in the day is your head clearest?',
          hint: 'Allow for pain, tablets, work and the people who need you.',
          example: 'Mid-morning, once my hip has loosened up. I’m no use after four.',
        },
        {
          answerKey: 'my_routine',
          question: 'What could your ten minutes come straight after, and on which days?',
          hint: 'Three days you can manage are better than seven you dread.',
          example: 'After the ten o’clock news on the radio. Monday, Wednesday and Saturday.',
        },
        {
          answerKey: 'my_treat_afterwards',
          question: 'What small pleasure will you have afterwards?',
          hint: 'Choose one that takes up no room: a drink, a programme, a turn round the garden.',
          example: 'Proper coffee and the crossword.',
        },
      ],
      closingText:
        'You’ve made an appointment with yourself. If you miss one, the next will still be there.',
      relatedGoal: 'Sort for ten minutes at the time I chose',
    }),
    defineReflection({
      id: 'a-few-groups-and-a-home-for-each',
      title: 'A few groups and a home for each',
      estMinutes: 6,
      narrationText:
        'If you notice what’s special about each thing, then each thing can seem to need its own pile. Soon there’s no floor left to sort on. Today you’ll choose a few broad groups for what you keep, and say where each one lives.',
      exampleAuthor: 'Maureen',
      questions: [
        {
          answerKey: 'my_groups',
          question:
            'In the area you’re working on, what three or four groups would cover most things?',
          hint: 'Think of the signs above supermarket aisles. Broad is good.',
          example: 'Papers to act on. Papers to keep. Kitchen things. Photos and cards.',
        },
        {
          answerKey: 'a_home_for_each',
          question: 'Where will each group live?',
          hint: 'If that place is full at the moment, a labelled box can stand in.',
          example:
            'To act on: the toast rack. To keep: the blue box file. Kitchen things: the dresser. Photos: Mum’s sewing box.',
        },
        {
          answerKey: 'where_leaving_things_wait',
          question: 'Where will things wait when they’re on their way out?',
          hint: 'Near the door is handy, so long as your path stays clear.',
          example: 'One bag for recycling and one for the charity shop, on the bench in the porch.',
        },
        {
          answerKey: 'how_to_find_things',
          question: 'What would help you trust that you’ll find things again?',
          hint: 'Many people leave things out for fear of forgetting them. Labels or clear boxes can help.',
          example: 'Big labels, and a list of what lives where inside the cupboard door.',
        },
      ],
      closingText:
        'You’ve made a lot of decisions in advance. Next time you sort, some of the thinking is already done.',
      relatedGoal: 'Label one box or shelf for a group I chose',
    }),
    defineHandsOnReflection({
      id: 'one-small-patch-start-to-finish',
      title: 'One small patch, start to finish',
      estMinutes: 10,
      narrationText:
        'Now to try it out. Pick a patch so small that you can finish it, even if that’s just six things. Keeping is a real decision, as long as the thing goes to its home. What you’re practising today is getting to the end.',
      exampleAuthor: 'Anita',
      questionsBefore: [
        {
          answerKey: 'my_patch',
          question: 'Which patch will you do, and where are its edges?',
          hint: 'You could lay a towel over what’s next to it, so your eyes can rest.',
          example: 'The seat of the sewing chair. Not the back of it, and not underneath.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about starting on it?',
        hint: 'Take a look at the patch, then choose a number.',
        example: '60. I don’t know what’s at the bottom.',
      },
      task: {
        title: 'Sort your patch',
        instructions: [
          'Pick up whatever is on top.',
          'Decide while it’s in your hand: keep, give away, recycle or discard.',
          'Carry on for about five minutes. Save any reading or mending for another time.',
          'Take what you’re keeping to its home, and the rest to its waiting place.',
        ],
        safetyNote: 'Work from the top, and never pull something out from under a stack.',
      },
      distressAfter: {
        question: 'Now you’ve stopped, how uneasy do you feel?',
        hint: 'Tired and uneasy are different things. Rate just the unease.',
        example: '30. I sat on the chair!',
      },
      questionsAfter: [
        {
          answerKey: 'easy_and_slow_decisions',
          question: 'Which decisions came easily, and which slowed you down?',
          hint: 'This shows you where to start next time.',
          example:
            'Packaging and receipts were easy. I got stuck on scraps big enough to make something from.',
        },
        {
          answerKey: 'what_the_patch_is_for',
          question: 'What is that patch for, from now on?',
          hint: 'Try using it that way today.',
          example: 'Sitting on. Only me and the cat allowed.',
        },
      ],
      closingText:
        'Choose, decide, put away, stop. That’s the whole method, and a room is only this, many times over.',
      relatedGoal: 'Use my cleared patch for what it’s meant for',
    }),
    defineThoughtRecord({
      id: 'fear-of-choosing-wrongly',
      title: 'When I might choose wrongly',
      estMinutes: 7,
      narrationText:
        'Careful people can get stuck, because they want to be sure. But few decisions about belongings come with certainty, and waiting for it has a price of its own. Let’s look at one decision that stalled, and at what a mistake would really mean.',
      exampleAuthor: 'Maureen',
      questions: {
        situation: {
          question: 'Which decision did you get stuck on?',
          hint: 'Say what the thing was, and what you were choosing between.',
          example:
            'Gas bills from my old supplier. I held them over the recycling bag for a good five minutes.',
        },
        thought: {
          question: 'What did you fear would happen if you chose wrongly?',
          hint: 'Follow it to the end. And then what?',
          example:
            'Someone will say I owe money, I won’t be able to prove I paid, and it’ll be my own fault.',
        },
        feelingBefore: {
          question: 'How strong is the worry when you think that?',
          hint: 'Go with the first number that comes.',
          example: '80. Tight across the chest.',
        },
        evidenceFor: {
          question: 'What suggests it could go wrong like that?',
          hint: 'Include anything that has really happened to you.',
          example: 'Companies do make mistakes. The council once billed me twice.',
        },
        evidenceAgainst: {
          question: 'What suggests it wouldn’t, or that you’d cope if it did?',
          hint: 'Think of a mistake you’ve put right before.',
          example:
            'I’ve kept the final statement saying nothing’s owed. The bank has records. I sorted the council out with one phone call.',
        },
        balancedThought: {
          question: 'What would “sure enough” sound like?',
          hint: 'Leave a little room for being wrong and being all right.',
          example: 'I can’t be certain, but it’s very unlikely, and I’m good on the phone.',
        },
        feelingAfter: {
          question: 'How strong is the worry now?',
          hint: 'It needn’t reach zero before you decide.',
          example: '40. I could do it with that much.',
        },
      },
      closingText:
        'Anyone who makes a hundred decisions will wish one or two back. The other ninety-eight still make room.',
      relatedGoal: 'Make five quick, good-enough decisions',
    }),
    defineReflection({
      id: 'one-obstacle-three-ways-round',
      title: 'One obstacle, three ways round',
      estMinutes: 6,
      narrationText:
        'Sometimes what stops you is plain and practical. There’s no car, the bin is full, or your back hurts. More willpower won’t help with those, but a bit of ingenuity might. If you can think of five uses for a jam jar, you already have the knack.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'the_obstacle',
          question: 'What’s one thing that keeps getting in your way?',
          hint: 'Make it as exact as you can.',
          example: 'I’ve two boxes of books ready to go, and I can’t carry them to the bus.',
        },
        {
          answerKey: 'three_ways_round',
          question: 'What are three possible ways round it?',
          hint: 'Don’t judge them yet. A daft idea often brings a good one with it.',
          example:
            'Take three books each Friday. Ask whether the hospice shop collects. Borrow next door’s pram.',
        },
        {
          answerKey: 'the_one_to_try',
          question: 'Which will you try first, and what’s the opening move?',
          hint: 'Choose the easiest. It doesn’t have to be the best.',
          example: 'Ask about collection. The number’s on their bag, so I’ll ring in the morning.',
        },
        {
          answerKey: 'my_fallback',
          question: 'If that doesn’t work, what will you try next?',
          hint: 'Then a “no” is only a change of route.',
          example: 'Three books a week in my coat pockets. Slow, but they came in that way.',
        },
      ],
      closingText:
        'You had an obstacle, and now you have a plan and a spare. This works on the next one too.',
      relatedGoal: 'Make the opening move on my obstacle',
    }),
  ],
};
