import { defineBeliefRating, defineReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const KEEPING_IT_GOING: ModuleDefinition = {
  id: 'keeping-it-going',
  title: 'Keeping it going',
  summary: 'See how far you’ve come, expect some setbacks, and know how to restart.',
  lesson: {
    sections: [
      {
        heading: 'You needn’t be finished',
        body: 'Your home took years to fill, and there’s very likely more to do. That’s how it is for most people at this point. What’s different is that you know how to pause, how to decide, and how to sit with a pang until it eases.',
      },
      {
        heading: 'More like a garden than a job',
        body: 'Post will keep arriving. There will be colds, bad news and very good sales. Some week, a place you cleared will fill up again. A gardener who finds weeds doesn’t conclude that the garden was a mistake. It just needs a little time again.',
      },
      {
        heading: 'Restarting is the skill',
        body: 'In this module you’ll note what you’ve gained, learn your own early signs, and write a plan for beginning again. Every exercise stays open for you to repeat. And if self-help hasn’t been enough, asking a doctor or therapist for more is a sound next step.',
      },
    ],
    keyIdea: 'You can begin again as often as you need, and never from nothing.',
  },
  exercises: [
    defineReflection({
      id: 'what-is-possible-at-home-now',
      title: 'What I can do at home now',
      estMinutes: 6,
      narrationText:
        'The eye goes straight to what’s left to do, and slow change is easy to miss. So let’s measure by what you can do now. If you have early photos or journal entries, you might like to look at them first.',
      exampleAuthor: 'Maureen',
      questions: [
        {
          answerKey: 'what_is_possible_now',
          question: 'What can you do at home that was harder when you began?',
          hint: 'Opening a door, finding your keys and sitting down all count.',
          example:
            'Use all four rings. Walk upstairs holding the rail. Open the post on the day it comes, mostly.',
        },
        {
          answerKey: 'what_changed_in_me',
          question: 'What has changed that wouldn’t show in a photo?',
          hint: 'Think of how you decide, shop or talk to yourself.',
          example: 'I know the panic wears off. I don’t call myself names so much.',
        },
        {
          answerKey: 'my_hope_now',
          question: 'Think back to your first hope. Where are you with it?',
          hint: 'Closer, there already, or hoping for something else now?',
          example:
            'Evie’s been in for a biscuit. No scones yet, because I still can’t get at the mixing bowls.',
        },
        {
          answerKey: 'what_comes_next',
          question: 'What would you like to make room for next?',
          hint: 'Name something to do, as you did the first time.',
          example: 'The baking cupboard. Then, one day, a bed she could sleep over in.',
        },
      ],
      closingText: 'Nobody did that for you. Each of those changes came from decisions you made.',
      relatedGoal: 'Enjoy ten minutes in a space I’ve won back',
    }),
    defineBeliefRating({
      id: 'small-steps-can-change-my-home-again',
      title: '“Small steps can change my home”, again',
      beliefId: 'small-steps',
      estMinutes: 4,
      narrationText:
        'You rated this sentence in the very first module, before you had tried any of this. Now you have some experience to go on. Your number may have gone up, gone down or stayed put. Give the one that’s true today.',
      exampleAuthor: 'Anita',
      rating: {
        question: 'Today, how much do you believe “Small steps can change my home”?',
        hint: 'There’s nobody to please. An honest number is the useful one.',
        example: '65. It was 20.',
      },
      questions: [
        {
          answerKey: 'what_shaped_my_rating',
          question: 'Which experiences lie behind today’s number?',
          hint: 'If it hasn’t risen, what has been in the way?',
          example:
            'The sewing chair has stayed clear for four months. It’s slower than I’d like, but it’s the first thing that has ever lasted.',
        },
        {
          answerKey: 'to_my_earlier_self',
          question: 'What would you tell yourself on the day you started?',
          hint: 'You may want to hear it again some time.',
          example: 'Don’t book the week off. Just do the chair.',
        },
      ],
      closingText:
        'The first number was a guess. This one comes from experience, and it can go on changing.',
      relatedGoal: 'Take one small step in a new part of my home',
    }),
    defineThoughtRecord({
      id: 'after-a-hard-week',
      title: 'After a hard week',
      estMinutes: 7,
      narrationText:
        'A hard week can leave a few bags behind it. What happens next depends a good deal on what you tell yourself when you see them. Use a setback you’ve had, or imagine a likely one, and have your answer ready.',
      exampleAuthor: 'Des',
      questions: {
        situation: {
          question: 'What slipped, and what else was going on that week?',
          hint: 'Setbacks usually have a reason.',
          example:
            'An old workmate’s funeral. I went to two car boot sales and now the table’s covered again.',
        },
        thought: {
          question: 'What did you tell yourself it meant?',
          hint: 'Listen for words like “all”, “never” and “square one”.',
          example: 'Back to square one. I was kidding myself.',
        },
        feelingBefore: {
          question: 'How strong is the feeling when you believe that?',
          hint: 'It may be disappointment, or a wish to give up.',
          example: '80. Gutted.',
        },
        evidenceFor: {
          question: 'What ground has really been lost?',
          hint: 'Measure it in bags, surfaces or days.',
          example: 'Five boxes came in. No sorting for twelve days. I’m eating standing up again.',
        },
        evidenceAgainst: {
          question: 'What has held?',
          hint: 'Count what you know now, as well as the places that are still clear.',
          example:
            'The hall and the cooker are clear. I gave up the lock-up. I noticed in under a fortnight, and last time it took nine years.',
        },
        balancedThought: {
          question: 'What’s a truer account of that week?',
          hint: 'End it with one thing you can do next.',
          example:
            'I lost a friend and did what I used to do. It’s five boxes, and I know how to do boxes. One tomorrow.',
        },
        feelingAfter: {
          question: 'How strong is the feeling now?',
          hint: 'It only has to ease enough for one small step.',
          example: '45. Sad about Mick, more than anything.',
        },
      },
      closingText: 'A hard week can cover a table. It can’t take away what you’ve learned.',
      relatedGoal: 'Give five minutes to a place that has filled up again',
    }),
    defineReflection({
      id: 'my-early-signs-and-restart-plan',
      title: 'My early signs and restart plan',
      estMinutes: 7,
      narrationText:
        'Things seldom slide all at once. There are small signs first, and yours will be particular to you. Today you’ll write a short note for a future self who is tired and doesn’t want to think. Make it simple, and make it kind.',
      exampleAuthor: 'Joy',
      questions: [
        {
          answerKey: 'my_early_signs',
          question: 'What are the first signs that things are building up?',
          hint: 'Choose things you could see or count.',
          example:
            'Bags left in the car with the tags on. Clothes on the other half of the bed. Not answering Pat.',
        },
        {
          answerKey: 'my_harder_times',
          question: 'Which times are likely to be harder?',
          hint: 'Think of seasons, anniversaries, sales, illness and busy spells.',
          example: 'After a run of nights. When a resident dies. The January sales.',
        },
        {
          answerKey: 'my_restart_steps',
          question: 'When you notice a sign, what three small things will you do?',
          hint: 'Use whatever has helped most. Make the first one very easy.',
          example:
            'Say “there it is, love”. Text Pat. Ten minutes on the bed with the rain sounds on.',
        },
        {
          answerKey: 'my_weekly_check',
          question: 'Which one place will you check each week, and when?',
          hint: 'Pick the place that always fills first.',
          example: 'The bed, on Sunday when I change the sheets.',
        },
      ],
      closingText: 'Your plan is in your journal. Search for “restart” on the day you need it.',
      relatedGoal: 'Check the place that always fills first',
    }),
    defineReflection({
      id: 'people-to-turn-to',
      title: 'Who I can turn to',
      estMinutes: 5,
      narrationText:
        'This is the last exercise, and it’s about not doing the rest alone. Different people are good for different things, and one name is enough to begin with. If nobody comes to mind, the Sunpatch community and the lines on the Support page count too.',
      exampleAuthor: 'Colin',
      questions: [
        {
          answerKey: 'someone_to_talk_to',
          question: 'Who could you tell about a good day, or a bad one?',
          hint: 'They don’t need to have seen your home.',
          example:
            'My daughter, on our Sunday call. And the people on here, who know why one shelf is news.',
        },
        {
          answerKey: 'practical_help',
          question: 'Who could lend a hand with something practical?',
          hint: 'Think of neighbours, charities that collect, or your council.',
          example:
            'Imran next door has offered twice to take things to the tip. I could try saying yes.',
        },
        {
          answerKey: 'when_to_seek_more_help',
          question: 'How would you know it was time for professional help, and who would you ask?',
          hint: 'Feeling unsafe at home, or low for weeks, is reason enough. A family doctor is a good start.',
          example:
            'If the stairs fill up again, or I stop bothering with meals. I’d see Dr Okafor and show her a photo.',
        },
        {
          answerKey: 'how_to_ask',
          question: 'What words could you use to ask?',
          hint: 'They’re easier to find now than on the day.',
          example: '“Things are getting on top of me again. Have you got ten minutes?”',
        },
      ],
      closingText:
        'You’ve given all this your time and your honesty, and that took courage. Every exercise is here whenever you want it again.',
      relatedGoal: 'Thank one person who has been on my side',
    }),
  ],
};
