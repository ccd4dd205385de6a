import { defineReflection, defineThoughtRecord } from './defineExercise';
import type { ModuleDefinition } from './types';

export const KINDNESS_AND_COMPANY: ModuleDefinition = {
  id: 'kindness-and-company',
  title: 'Kindness and company',
  summary: 'Ease the shame, and let people help on your own terms.',
  lesson: {
    sections: [
      {
        heading: 'Shame keeps the door shut',
        body: 'You meet people in cafés. You live with the dripping tap. You have an excuse ready for anyone who offers a lift home. It’s lonely and tiring, and it’s far more common than it looks, because everyone in the same position is hiding it too.',
      },
      {
        heading: 'Kindness gets more done',
        body: 'If being hard on yourself worked, it would have worked by now. Harsh words mostly leave us wanting comfort, and belongings are a comfort close at hand. A kind voice is still honest. It says, “This is hard. What’s the next small thing?”',
      },
      {
        heading: 'Help, with you in charge',
        body: 'If someone has ever cleared your things without asking, it makes sense to be wary. Good help is different. It might be a friend who sits with you, carries a bag, or rings at eleven to ask how it went. You set the rules, and every decision stays yours.',
      },
    ],
    keyIdea: 'You deserve company now, with your home just as it is.',
  },
  exercises: [
    defineThoughtRecord({
      id: 'being-hard-on-myself',
      title: 'When I’m hard on myself',
      estMinutes: 7,
      narrationText:
        'Many of us say things to ourselves that we would never say to another living soul. Heard often enough, they start to sound like facts. Today you’ll write one down, and give yourself the fair hearing you would give a friend. If your thoughts ever turn to harming yourself, please stop and talk to someone on the Support page.',
      exampleAuthor: 'Joy',
      questions: {
        situation: {
          question: 'When were you last hard on yourself?',
          hint: 'Describe only what happened.',
          example: 'I couldn’t find my work lanyard and was twenty minutes late.',
        },
        thought: {
          question: 'What did you say to yourself?',
          hint: 'Writing it down doesn’t mean agreeing with it.',
          example: 'You’re hopeless. Fifty-eight and you can’t run your own life.',
        },
        feelingBefore: {
          question: 'How much does that hurt?',
          hint: 'It might be shame, anger or sadness.',
          example: '85. Hot-faced shame.',
        },
        evidenceFor: {
          question: 'With the name-calling taken out, what facts are left?',
          hint: 'A fact is about one thing on one day. “Always” and “never” seldom qualify.',
          example: 'I lose things in the bedroom. I’ve been late twice this year.',
        },
        evidenceAgainst: {
          question: 'What would someone who’s fond of you point out?',
          hint: 'Borrow their voice if your own won’t do it.',
          example:
            'Pat would say I’ve been on time two hundred days, I pay my bills, and I’m tackling the hardest thing in my life after ten-hour shifts.',
        },
        balancedThought: {
          question: 'How could you say it both kindly and truthfully?',
          hint: 'Use the tone you’d use for someone you were looking after.',
          example:
            'That was a rotten morning, love. You’re working on it. Let’s put a hook by the door.',
        },
        feelingAfter: {
          question: 'Read that over slowly. How much does it hurt now?',
          hint: 'Kind words can feel stiff at first, like new shoes.',
          example: '50. A bit teary, in a better way.',
        },
      },
      closingText: 'The harsh voice has had years of practice. The kind one has just had some too.',
      relatedGoal: 'Say one kind, true thing to myself',
    }),
    defineReflection({
      id: 'ground-rules-for-someone-who-helps',
      title: 'Ground rules for someone who helps',
      estMinutes: 7,
      narrationText:
        'People who care about you often want to help and don’t know how, so they do too much, too fast. A few rules agreed beforehand make it easier for you both. You can write them now, even if there’s nobody you’re ready to ask.',
      exampleAuthor: 'Des',
      questions: [
        {
          answerKey: 'the_help_that_suits_me',
          question: 'What kind of help would you welcome, and from whom?',
          hint: 'Company, carrying, driving or a phone call all count. So does a paid or volunteer helper.',
          example:
            'Tony could drive things to the tip. And keep me talking, so I don’t start mending something.',
        },
        {
          answerKey: 'please_do',
          question: 'What would you like them to do?',
          hint: 'Start each one with “Please”.',
          example:
            'Please ask before you pick anything up. Please give me time to think. Please notice what I’ve done.',
        },
        {
          answerKey: 'please_do_not',
          question: 'What would you ask them not to do or say?',
          hint: 'Include any rooms or things that are off limits.',
          example:
            'Nothing leaves unless I say so. No sighing. Don’t ask what I’m keeping that for. Stay out of the back bedroom.',
        },
        {
          answerKey: 'how_we_stop',
          question: 'How will you say that you need to stop?',
          hint: 'Agree a length of time, and a word that needs no explaining.',
          example: 'An hour at most. If I say “kettle”, we down tools.',
        },
      ],
      closingText:
        'These are reasonable things to ask. When the time comes, you can show your helper this page in your journal.',
      relatedGoal: 'Get in touch with someone I feel at ease with',
    }),
    defineThoughtRecord({
      id: 'if-someone-saw-my-home',
      title: 'If someone saw my home',
      estMinutes: 8,
      narrationText:
        'A knock at the door can set your heart racing. In a moment you’ve pictured the visitor’s face and heard what they think of you. Let’s slow that down, with one particular person in mind. You don’t have to invite anybody in.',
      exampleAuthor: 'Anita',
      questions: {
        situation: {
          question: 'Whose visit have you been dreading or putting off?',
          hint: 'It could be a friend, a relative or someone coming to do a repair.',
          example: 'The boiler engineer. I’ve had no hot water upstairs since October.',
        },
        thought: {
          question: 'What do you imagine they would think or do?',
          hint: 'Write the version that keeps you awake.',
          example: 'He’ll be horrified, refuse to come in, and tell the whole street.',
        },
        feelingBefore: {
          question: 'Picture them at the door. How strong is the feeling?',
          hint: 'It’s only a picture. You can put it down whenever you like.',
          example: '90. I feel sick.',
        },
        evidenceFor: {
          question: 'What gives you reason to expect that?',
          hint: 'If someone has been unkind before, that was real, and it belongs here.',
          example: 'My sister-in-law made a remark once. He will need room to get at the boiler.',
        },
        evidenceAgainst: {
          question: 'What suggests it might go differently?',
          hint: 'What do you know of this person? What would you think in their place?',
          example:
            'He’s in six houses a day and must have seen everything. He doesn’t know my neighbours. I could clear a path and warn him on the phone.',
        },
        balancedThought: {
          question: 'What’s most likely, and how would you handle it?',
          hint: 'It can help to have one sentence ready for the doorstep.',
          example:
            'He’ll notice, and then he’ll look at the boiler. I can say, “It’s rather full, I’m working on it.” One awkward hour, for hot baths.',
        },
        feelingAfter: {
          question: 'Picture the door again. How strong is the feeling now?',
          hint: 'This time, hear yourself saying your sentence.',
          example: '60. Nervous, but I could ring.',
        },
      },
      closingText:
        'Who comes in is still up to you. Now you have more than one picture of how it could go.',
      relatedGoal: 'Practise my doorstep sentence out loud',
    }),
    defineReflection({
      id: 'one-shared-space-one-conversation',
      title: 'One shared space, one conversation',
      estMinutes: 7,
      narrationText:
        'Talk about belongings can turn into the same old argument, with both people hurt. It goes better when it’s about one small place and what you would both like to do there. If you live alone, think of someone who visits, or who would like to.',
      exampleAuthor: 'Maureen',
      questions: [
        {
          answerKey: 'the_space_and_the_person',
          question: 'Which space matters to someone else as well, and who?',
          hint: 'A table, a hallway, a shared landing or one seat on the sofa.',
          example: 'The kitchen. My daughter Claire won’t bring Evie round while it’s as it is.',
        },
        {
          answerKey: 'their_side',
          question: 'What do you think it’s like for them?',
          hint: 'Look for the worry or the wish underneath their words.',
          example:
            'She sounds bossy, but I think she’s frightened I’ll fall. And she misses coming home.',
        },
        {
          answerKey: 'my_offer_and_my_request',
          question: 'What could you offer, and what would you ask in return?',
          hint: 'Offer something small enough to keep up in a bad week.',
          example:
            'I’ll keep the table and two chairs clear. I’d ask her not to mention the other rooms while she’s here.',
        },
        {
          answerKey: 'my_opening_words',
          question: 'When could you talk, and how might you begin?',
          hint: 'Choose a calm time. If you don’t feel safe with this person, talk to a support line first.',
          example:
            'At the garden centre on Sunday. “I miss having you round. Can I tell you what I’ve been doing?”',
        },
      ],
      closingText:
        'You’ve thought about their side and stood up for your own. One conversation needn’t settle everything.',
      relatedGoal: 'Spend five minutes on a space I share or hope to share',
    }),
  ],
};
