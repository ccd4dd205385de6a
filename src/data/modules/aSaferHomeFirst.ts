import { defineHandsOnReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const A_SAFER_HOME_FIRST: ModuleDefinition = {
  id: 'a-safer-home-first',
  title: 'A safer home first',
  summary: 'Lower the chance of a fall or a fire. Nothing has to leave your home.',
  lesson: {
    sections: [
      {
        heading: 'You come first',
        body: 'Of everything in your home, you are what can’t be replaced. So before any sorting, we look after you. In this module you can keep every single thing. Some of it will just move a little to one side.',
      },
      {
        heading: 'Three places that matter most',
        body: 'A way out that you could follow in the dark. A metre of space around anything that gets hot. A smoke alarm that works. These are small parts of a home, and they do a great deal to protect the person who lives there.',
      },
      {
        heading: 'Some jobs need trained help',
        body: 'Leave alone any stack that leans or stands above your shoulder, and anything that means climbing. The same goes for mould, waste and sharp objects. Noticing these and stopping is good judgement. The Support page says who to ask, and many fire services will visit and advise for free.',
      },
    ],
    keyIdea: 'A home can be full and still be safer than it was yesterday.',
  },
  exercises: [
    defineHandsOnReflection({
      id: 'my-way-out-at-night',
      title: 'My way out at night',
      estMinutes: 10,
      narrationText:
        'You probably know just where to put your feet at home. It’s different when you’re half asleep and the lights are out. Today you’ll walk from where you sleep to your door, with the lights on, and make one part of that walk easier.',
      exampleAuthor: 'Colin',
      questionsBefore: [
        {
          answerKey: 'my_route',
          question: 'How do you get from where you sleep to the outside?',
          hint: 'Mention anywhere you turn sideways, step over something or hold on.',
          example:
            'Round the end of the bed, along the landing, down the stairs. I go sideways past the books in the hall, and the front door only opens halfway.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about moving things on that route?',
        hint: 'Any number is fine. You’ll rate it again afterwards.',
        example: '55. Those books are in an order.',
      },
      task: {
        title: 'Walk your way out',
        instructions: [
          'Put on the lights and a pair of sturdy shoes.',
          'Walk slowly from where you sleep to your door.',
          'At one tight spot, move three to five light things off the path. You can keep them all.',
          'See how far the door opens, and check that you can reach your keys.',
        ],
        safetyNote:
          'Leave tall or leaning stacks as they are, and put nothing near a heater. If the way is blocked, noticing that is enough for today.',
      },
      distressAfter: {
        question: 'Now you’ve walked it, how uneasy do you feel?',
        hint: 'Higher, lower or the same: it’s all worth knowing.',
        example: '35. A bit unsettled, but all right.',
      },
      questionsAfter: [
        {
          answerKey: 'what_changed',
          question: 'What’s easier now, and which spot would you do next?',
          hint: 'A few inches of floor count.',
          example:
            'I moved two bags from behind the door and it opens to the wall. The bottom stair is next.',
        },
      ],
      closingText:
        'You gave some care to the person who sleeps in your home. Every bit of clear path helps, every night.',
      relatedGoal: 'Put a torch and my phone within reach of where I sleep',
    }),
    defineHandsOnReflection({
      id: 'room-around-the-stove-and-heaters',
      title: 'Room around the stove and heaters',
      estMinutes: 10,
      narrationText:
        'Paper, fabric and plastic have a way of creeping towards warm places. The aim is a metre of space around anything that gets hot, which is about one long stride. You needn’t manage it all today. Pick one source of heat, and start with whatever is closest to it.',
      exampleAuthor: 'Maureen',
      questionsBefore: [
        {
          answerKey: 'source_of_heat',
          question: 'Which stove, fire or heater do you use most, and what’s near it?',
          hint: 'Think about what’s above it and behind it, too.',
          example:
            'The cooker. I use the front ring. There are recipe cuttings and egg boxes on the back two, and carrier bags on the oven handle.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about moving those things?',
        hint: 'They’re only going a little further away.',
        example: '45. I don’t know where else they’d go.',
      },
      task: {
        title: 'Make room around the heat',
        instructions: [
          'Check that it’s switched off and cold.',
          'Lift away anything on it, touching it or hanging over it.',
          'Put those things together in a bag or box, a long stride away and off your path.',
          'If you have the energy, work outwards for five more minutes.',
        ],
        safetyNote:
          'If you find scorch marks or a damaged lead, leave it off until it’s been checked. If you smell gas, go outside and ring your gas emergency line.',
      },
      distressAfter: {
        question: 'Looking at that space, how uneasy do you feel now?',
        hint: 'A bare patch can look odd at first.',
        example: '25. Mostly relieved.',
      },
      questionsAfter: [
        {
          answerKey: 'keeping_it_clear',
          question: 'What tends to land there, and where could it go instead?',
          hint: 'It’s easier to give things another place than to remember a rule.',
          example:
            'Whatever’s in my hand when I come in. I’ve put a basket for it on the dresser, across the room.',
        },
      ],
      closingText:
        'That bit of space is doing a job now. It protects you, and everything else you own.',
      relatedGoal: 'Check the space around my stove or heater before bed',
    }),
    defineHandsOnReflection({
      id: 'alarms-stairs-medicines-and-pets',
      title: 'Alarms, stairs, medicines and pets',
      estMinutes: 8,
      narrationText:
        'A few small things do a lot of looking after: an alarm that sounds, a stair you can put your whole foot on, tablets you can find, a water bowl your pet can get to. Not all of them will apply to you. Choose the one that’s been at the back of your mind.',
      exampleAuthor: 'Joy',
      questionsBefore: [
        {
          answerKey: 'what_to_check',
          question:
            'Which will you check today: an alarm, the stairs, your medicines or a pet’s things?',
          hint: 'Say what you know about it so far. “I’m not sure” is a fine place to start.',
          example:
            'Medicines. My blood pressure tablets are in three different handbags and I missed two days last week.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about having a look?',
        hint: 'Something we’ve been putting off often feels biggest just beforehand.',
        example: '60. I look after other people’s tablets for a living, so I’m embarrassed.',
      },
      task: {
        title: 'Do just the one you chose',
        isUnordered: true,
        instructions: [
          'Alarm: press the test button from the floor, with a broom handle.',
          'Stairs: standing on the floor, free the lowest two steps and the handrail beside them.',
          'Medicines: gather the ones you take now in one place, away from children and pets.',
          'Pets: make sure they can easily reach their food, water and bed.',
        ],
        safetyNote:
          'Please don’t climb. If an alarm is silent or missing, or you’re worried about a person or an animal, ask for help today.',
      },
      distressAfter: {
        question: 'Now that you’ve looked, how uneasy do you feel?',
        hint: 'If you found a problem it may have gone up. Finding it was still the right thing.',
        example: '30. At least I know where they are.',
      },
      questionsAfter: [
        {
          answerKey: 'what_it_needs_next',
          question: 'What did you find, and does it need anyone’s help?',
          hint: 'A pharmacist, a vet, a neighbour or the fire service might be the one to ask.',
          example:
            'They’re all in a tin in my bedside drawer now. Two boxes are out of date, so I’ll take those to the chemist and ask about the days I missed.',
        },
      ],
      closingText:
        'You looked at something that’s easy to look away from. Come back for the others whenever you like.',
      relatedGoal: 'Do one more small safety check',
    }),
    defineThoughtRecord({
      id: 'when-one-small-change-seems-pointless',
      title: 'When one small change seems pointless',
      estMinutes: 7,
      narrationText:
        'You clear one step, look up at all the rest, and your heart sinks. That sinking usually comes with a thought. This is your first thought record: a way of writing a thought down and looking at it from both sides. You aren’t trying to be cheerful, only fair.',
      exampleAuthor: 'Anita',
      questions: {
        situation: {
          question: 'When did a small change last seem pointless?',
          hint: 'Say where you were and what you had just done.',
          example:
            'On Sunday I moved the fabric away from the heater. Then I turned round and saw the rest of the room.',
        },
        thought: {
          question: 'What went through your mind?',
          hint: 'Use the words just as they came, even if they were harsh.',
          example: 'That made no difference at all. I’ll never get anywhere.',
        },
        feelingBefore: {
          question: 'How strong is the feeling that comes with that thought?',
          hint: 'It might be hopelessness, tiredness or frustration.',
          example: '75. Flat and heavy.',
        },
        evidenceFor: {
          question: 'What makes the thought seem true?',
          hint: 'Keep to facts that a camera could record.',
          example: 'Most of the room looks the same. It took twenty minutes to do one small patch.',
        },
        evidenceAgainst: {
          question: 'What does the thought leave out?',
          hint: 'Is anything safer or easier than before, even slightly?',
          example:
            'I had the heater on that night without sniffing for burning. The patch is still clear. I was aiming for safer, and it is.',
        },
        balancedThought: {
          question: 'What would be a fairer way to put it?',
          hint: 'Try a sentence with room for both sides. It has to be one you can believe.',
          example: 'There’s a long way to go, and I’ve done the square metre that mattered most.',
        },
        feelingAfter: {
          question: 'With that fairer thought in mind, how strong is the feeling now?',
          hint: 'It may move only a little, or not yet. This gets easier with practice.',
          example: '50. Still tired, but less hopeless.',
        },
      },
      closingText:
        'You stopped a thought and asked it some questions. That’s the main skill in CBT, and you’ve just used it.',
      relatedGoal: 'Stop and look at one thing I’ve already changed',
    }),
  ],
};
