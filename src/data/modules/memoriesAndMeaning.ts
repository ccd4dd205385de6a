import {
  defineBeliefRating,
  defineHandsOnReflection,
  defineReflection,
  defineThoughtRecord,
} from './defineExercise';
import type { ModuleDefinition } from './types';

export const MEMORIES_AND_MEANING: ModuleDefinition = {
  id: 'memories-and-meaning',
  title: 'Memories and meaning',
  summary: 'Stay close to the people and times you love, with fewer things to look after.',
  lesson: {
    sections: [
      {
        heading: 'Some things are more than things',
        body: 'A cardigan can be your mother. A ticket can be a whole summer. Parting with it may feel like losing them again, or like saying they didn’t matter. That’s why this module comes late, after you’ve had practice with easier things.',
      },
      {
        heading: 'The reminder and the memory',
        body: 'Hand that ticket to a stranger and they see a bit of card. The summer is in you. An object is one way to reach it, and there are others: a song, a recipe, a story told aloud. One thing you see every day may bring someone closer than twenty boxes you can’t face opening.',
      },
      {
        heading: 'Grief sets its own pace',
        body: 'You can do every exercise here and keep everything. If your loss is recent or still raw, choose something lighter to practise on, such as a holiday souvenir. Tears don’t mean you’re doing it wrong. Plan something comforting for afterwards.',
      },
    ],
    keyIdea: 'The love is in you, and it stays whatever you decide.',
  },
  exercises: [
    defineReflection({
      id: 'the-story-of-one-thing',
      title: 'The story of one thing',
      estMinutes: 8,
      narrationText:
        'Choose one thing that means something to you, and have it nearby if you can. You won’t be asked to part with it. Just tell its story, as you would to someone with plenty of time who really wanted to know.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'the_thing',
          question: 'What is it, and how did it come to you?',
          hint: 'Describe it, scuffs and all.',
          example:
            'A tartan flask with a dented lid. Jean bought it for our first walking holiday.',
        },
        {
          answerKey: 'the_memory',
          question: 'Where does it take you?',
          hint: 'Tell one moment: who was there, and what was said.',
          example:
            'Behind a wall above Malham in pouring rain. She’d forgotten the tea bags, so we drank hot water and she said it was a very good year.',
        },
        {
          answerKey: 'what_it_stands_for',
          question: 'What’s at the heart of that story?',
          hint: 'It may be a person, a feeling, or a part of who you are.',
          example: 'That she could make anything funny. That I was good company once.',
        },
        {
          answerKey: 'where_else_it_lives',
          question: 'Where else does that live on?',
          hint: 'Look in your habits, your sayings and the people around you.',
          example:
            'I still say “a very good year” about tap water. So does our daughter, and she doesn’t know why.',
        },
      ],
      closingText:
        'Thank you for telling it. That story now has two homes: the thing itself, and your own words.',
      relatedGoal: 'Tell someone the story of a thing I treasure',
    }),
    defineBeliefRating({
      id: 'without-it-the-memory-fades',
      title: '“Without it, the memory fades”',
      beliefId: 'fading-memory',
      estMinutes: 5,
      narrationText:
        'Many people keep things because they don’t quite trust their memory, and reminders do help. But you may remember more without them than you expect. Let’s try it and see.',
      exampleAuthor: 'Anita',
      rating: {
        question: 'How much do you believe “Without it, the memory fades”?',
        hint: 'Have a particular keepsake in mind.',
        example: '85. It’s why I have all of Ravi’s school books.',
      },
      questions: [
        {
          answerKey: 'a_memory_with_no_object',
          question: 'What’s a dear memory that you have nothing to show for?',
          hint: 'See how much detail comes when you give it a minute.',
          example:
            'The night he was born. Snow on the hospital skylight, the midwife humming, toast. I haven’t one thing from that room.',
        },
        {
          answerKey: 'other_ways_to_remember',
          question: 'What brings memories back, apart from objects?',
          hint: 'Think of smells, music, places, photographs and people.',
          example:
            'Cardamom. Driving past the swimming baths. Ravi himself, when he frowns at a menu.',
        },
      ],
      closingText:
        'Whatever came back just now, you brought it back yourself. You can write more memories in your journal any time.',
      relatedGoal: 'Write down one memory I’d like to keep',
    }),
    defineThoughtRecord({
      id: 'a-gift-or-something-inherited',
      title: 'A gift or something inherited',
      estMinutes: 8,
      narrationText:
        'Some things stay because we love them. Others stay because we love the person they came from, and it would feel disloyal to do anything else. Think of something of the second kind. You don’t have to decide about it today.',
      exampleAuthor: 'Maureen',
      questions: {
        situation: {
          question: 'What were you given or left, and by whom?',
          hint: 'Choose something you wouldn’t have picked for yourself.',
          example: 'Mum’s best dinner service. Six boxes, on the spare bed for eleven years.',
        },
        thought: {
          question: 'What would it mean if you let it go?',
          hint: 'Try finishing the sentence “It would be like…”',
          example: 'It would be like giving her away. A good daughter would keep it.',
        },
        feelingBefore: {
          question: 'How strong is the feeling that comes with that?',
          hint: 'Guilt and sadness often arrive together. Take your time.',
          example: '90. I could cry just writing it.',
        },
        evidenceFor: {
          question: 'What makes it feel like your duty?',
          hint: 'Was anything really said or promised?',
          example: 'She saved two years for it. She did once say, “This will be yours.”',
        },
        evidenceAgainst: {
          question: 'What else is true about you and that person?',
          hint: 'How else have you shown you cared? What would someone who loved you want for you?',
          example:
            'I went every day for her last three years. She loved a house full of people. She’d be cross that nobody can stay because of plates.',
        },
        balancedThought: {
          question: 'What could you say that’s fair to you both?',
          hint: 'You might put it as if you were speaking to them.',
          example:
            'Mum, you meant it as a present and I’ve made it a duty. I’ll use the gravy boat, and think of you on Sundays.',
        },
        feelingAfter: {
          question: 'How strong is the feeling now?',
          hint: 'It may have changed in kind more than in size.',
          example: '60. Still sad, but not so guilty.',
        },
      },
      closingText:
        'That was tender work. Go gently for the rest of the day, and leave any deciding until you’re ready.',
      relatedGoal: 'Do one small thing in honour of someone I love',
    }),
    defineHandsOnReflection({
      id: 'choosing-a-few-to-honour',
      title: 'Choosing a few to honour',
      estMinutes: 10,
      narrationText:
        'When everything is kept, the real treasures get buried with the rest. Today the question is a happier one than usual: which of these says it best? You’ll choose up to three things, and give one of them a place where you can enjoy it.',
      exampleAuthor: 'Anita',
      questionsBefore: [
        {
          answerKey: 'the_collection',
          question: 'Which small group of keepsakes will you look through?',
          hint: 'One folder or shoebox that’s easy to reach is enough.',
          example: 'One carrier bag of Ravi’s infant school paintings.',
        },
      ],
      distressBefore: {
        question: 'How uneasy do you feel about choosing between them?',
        hint: 'Picking a favourite does no harm to the others.',
        example: '70. It feels like ranking bits of him.',
      },
      task: {
        title: 'Choose your few',
        instructions: [
          'Lay out no more than ten things.',
          'Notice which ones warm you, and which you barely remember.',
          'Choose up to three, and put one where you’ll see it every day.',
          'Keep, photograph, offer or let go of the others, as you see fit.',
        ],
      },
      distressAfter: {
        question: 'Looking at the one you put out, how uneasy do you feel?',
        hint: 'Give yourself a quiet moment with it first.',
        example: '35. It makes me smile.',
      },
      questionsAfter: [
        {
          answerKey: 'the_chosen_few',
          question: 'What did you choose, and why those?',
          hint: 'Your reasons can guide you through the next box.',
          example:
            'Me with enormous hands, labelled “my mum can fix it”. It’s on the fridge. Half the others were just his name, practised.',
        },
        {
          answerKey: 'the_rest',
          question: 'How do the others seem to you now?',
          hint: '“Just as precious” is an honest answer too.',
          example: 'Quieter. I’ll send him photos and ask if he wants any.',
        },
      ],
      closingText: 'Something you love is out in the light again. That’s a fine way to keep it.',
      relatedGoal: 'Spend a quiet minute with the keepsake I chose',
    }),
  ],
};
