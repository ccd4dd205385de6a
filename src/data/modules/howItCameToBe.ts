import { defineBeliefRating, defineReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const HOW_IT_CAME_TO_BE: ModuleDefinition = {
  id: 'how-it-came-to-be',
  title: 'How it came to be',
  summary: 'See the pattern behind a full home, with curiosity and without blame.',
  lesson: {
    sections: [
      {
        heading: 'Nobody plans this',
        body: 'A home fills slowly. If just one more thing comes in each day than goes out, that’s over three thousand things in ten years. Often there was a hard stretch as well: a loss, an illness, years of caring for someone. For some people it runs in the family. None of this is a flaw in your character.',
      },
      {
        heading: 'The loop that keeps it going',
        body: 'You pick something up to decide about it. A thought arrives, such as “I might regret this”, and with it a pang. You put the thing down, and the pang stops. That relief is real, and your mind remembers it. Next time, putting it down comes a little more easily.',
      },
      {
        heading: 'Seeing it is the first change',
        body: 'The loop runs in a second or two, mostly unnoticed. In this module you’ll slow it down and watch it, as you might watch a bird in the garden. Once you can say “there it goes again”, you have a moment in which to choose.',
      },
    ],
    keyIdea: 'This pattern was learned, and a new one can be learned too.',
  },
  exercises: [
    defineReflection({
      id: 'how-things-arrive-and-why-they-stay',
      title: 'How things arrive and why they stay',
      estMinutes: 6,
      narrationText:
        'Every home has ways in and ways out. In some, a great deal arrives. In others very little arrives, but almost nothing leaves. Let’s find out how it works in yours. You’re here to understand it, and nobody is on trial.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'how_things_arrive',
          question: 'How do things usually come into your home?',
          hint: 'Think back over a week: shopping, post, parcels, gifts, things found or rescued.',
          example:
            'Two papers a day and the post. Three or four books from the hospice shop on Fridays.',
        },
        {
          answerKey: 'why_things_stay',
          question: 'Look at one thing near you. Why has it stayed?',
          hint: 'It might be useful, lovely, unfinished, full of memories, or just hard to decide about.',
          example:
            'A supplement from last spring. There’s a piece on canals I haven’t read, and I don’t like to miss things.',
        },
        {
          answerKey: 'when_it_began',
          question: 'When did things begin to build up, and what was life like then?',
          hint: 'Write only as much as feels comfortable.',
          example:
            'I’ve always kept things, but Jean did the recycling on Thursdays. After she died, Thursdays just went by.',
        },
        {
          answerKey: 'a_kind_view',
          question: 'If a friend told you this story, what would you say?',
          hint: 'Answer as you really would, across a table.',
          example: 'No wonder. You lost your wife, and the papers gave the day a shape.',
        },
      ],
      closingText:
        'Your home has a history, and it makes sense. Knowing it will help you choose where to begin.',
      relatedGoal: 'Notice what comes into my home today',
    }),
    defineReflection({
      id: 'relief-now-and-what-comes-later',
      title: 'Relief now, and what comes later',
      estMinutes: 5,
      narrationText:
        '“I’ll deal with it later” works beautifully, for about a minute. We all reach for what eases a feeling quickly. Here you’ll follow one of those moments a little further along, to see what it gave you and what it left behind.',
      exampleAuthor: 'Maureen',
      questions: [
        {
          answerKey: 'what_was_put_off',
          question: 'What’s one decision you put off recently?',
          hint: 'A bag set down, a letter left sealed or a door pulled shut will do.',
          example:
            'A letter from the pension people. I put it on the pile on the stairs without opening it.',
        },
        {
          answerKey: 'straight_afterwards',
          question: 'How did you feel straight afterwards?',
          hint: 'Notice what it spared you.',
          example:
            'Lighter. I didn’t have to work out whether it was important. I made a cup of tea.',
        },
        {
          answerKey: 'later_on',
          question: 'And how was it later on?',
          hint: 'Think of that evening, or the next time you walked past.',
          example: 'I felt it every time I went up to bed. Nine days of that, for one envelope.',
        },
        {
          answerKey: 'another_comfort',
          question: 'What else could comfort you in that first moment?',
          hint: 'Look for something that lets you stay with the decision a bit longer.',
          example: 'Make the tea first, and open it sitting down with the cat.',
        },
      ],
      closingText:
        'Wanting relief is human. Now you know what this kind costs, and you have another kind to try.',
      relatedGoal: 'Make one small decision I’ve been putting off',
    }),
    defineThoughtRecord({
      id: 'putting-something-back',
      title: 'A moment I put something back',
      estMinutes: 6,
      narrationText:
        'You had it in your hand. You had nearly decided. Then something spoke up, and back it went. Let’s replay those few seconds slowly and hear what was said. You can still keep the thing afterwards. It’s the thought we’re interested in.',
      exampleAuthor: 'Joy',
      questions: {
        situation: {
          question: 'What did you pick up and then put back?',
          hint: 'Choose one thing, on one day.',
          example: 'A green coat, on Monday. It was in the charity bag and I took it out again.',
        },
        thought: {
          question: 'What did you think, just before you put it back?',
          hint: 'It often starts with “but” or “what if”.',
          example: 'But it was expensive. If it goes, I’ve wasted all that money.',
        },
        feelingBefore: {
          question: 'Imagine holding it again. How strong is the feeling?',
          hint: 'You may notice it in your chest, throat or stomach.',
          example: '70. Guilt, in my stomach.',
        },
        evidenceFor: {
          question: 'What facts are on the side of that thought?',
          hint: 'There’s usually something in it. Give it its due.',
          example: 'It cost £120 and I’ve worn it twice.',
        },
        evidenceAgainst: {
          question: 'What facts point the other way?',
          hint: 'Why had you nearly decided to let it go?',
          example:
            'It pinches under the arms. The money went six years ago, and keeping the coat hasn’t brought back a penny.',
        },
        balancedThought: {
          question: 'What could you tell yourself next time it’s in your hand?',
          hint: 'Aim for something true, whichever way you then decide.',
          example:
            'I wish I hadn’t bought it. I’ve paid once, and I don’t have to keep paying in wardrobe space.',
        },
        feelingAfter: {
          question: 'Imagine holding it once more. How strong is the feeling now?',
          hint: 'Say your new sentence to yourself first.',
          example: '45. More rueful than guilty.',
        },
      },
      closingText:
        'That thought usually slips by in a second. You caught it, so you’ll know it when it comes round again.',
      relatedGoal: 'Pick up one thing and notice the first thought that comes',
    }),
    defineBeliefRating({
      id: 'my-home-and-my-worth',
      title: '“My home shows what I’m worth”',
      beliefId: 'home-and-worth',
      estMinutes: 5,
      narrationText:
        'It’s a short slide from “my home is difficult” to “there’s something wrong with me”. Many people have made it so often that the two feel like one sentence. This exercise gently pulls them apart. If it touches a sore place, stop for now. Your answers will wait, and the Support page has people to talk to.',
      exampleAuthor: 'Joy',
      rating: {
        question: 'How much do you believe “My home shows what I’m worth”?',
        hint: 'Answer for how it feels when you walk in at your door.',
        example: '80. At work I feel capable. At home I feel found out.',
      },
      questions: [
        {
          answerKey: 'what_my_home_does_not_show',
          question: 'What would someone never learn about you from your rooms?',
          hint: 'Think of what you’ve done, come through, or been for other people.',
          example:
            'That I sat up all night with Mr Ellis so he wouldn’t be alone. That I can make nearly anyone laugh.',
        },
        {
          answerKey: 'where_the_belief_came_from',
          question: 'Where did you pick up the idea that a home measures a person?',
          hint: 'Sometimes a belief speaks in somebody else’s voice.',
          example: 'My mother. She judged the whole street by its net curtains.',
        },
        {
          answerKey: 'how_to_measure_a_person',
          question: 'What do you value in the people you love?',
          hint: 'See whether their housekeeping makes the list.',
          example:
            'That they turn up. That they’re kind when nobody’s looking. I couldn’t tell you what Pat’s spare room is like.',
        },
      ],
      closingText:
        'Your home is something you’re dealing with. There is a great deal more to you than that.',
      relatedGoal: 'Do one thing today that feels like the real me',
    }),
  ],
};
